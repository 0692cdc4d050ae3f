import type {ReactElement} from 'react';
import type {Widget} from '../../api/generated';
import type {ColorToken} from '../../config/theme';
import {useDashboard} from '../../hooks/queries/dashboards';
import {useAppServices} from '../../hooks/useAppServices';
import {toggleId} from '../../utils/dashboardLayout';
import IconButton from '../primitives/IconButton';

interface PinButtonProps {
  widget: Widget;
  color?: ColorToken;
}

export default function PinButton({widget, color = 'accent'}: PinButtonProps): ReactElement | null {
  const {dashboards, nativeServices} = useAppServices();
  const dashboard = useDashboard(widget.dashboardId).data;
  if (!dashboard) {
    return null;
  }
  const {pinnedWidgetIds} = dashboard.layout;
  const isPinned = pinnedWidgetIds.includes(widget.id);
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      label={isPinned ? `Unpin ${widget.title}` : `Pin ${widget.title} to Home`}
      color={color}
      onPress={() => {
        dashboards.changeLayout(dashboard, {pinnedWidgetIds: toggleId(pinnedWidgetIds, widget.id)});
        nativeServices.toast.showMessage(isPinned ? 'Removed from Home' : 'Pinned to Home');
      }}
    />
  );
}
