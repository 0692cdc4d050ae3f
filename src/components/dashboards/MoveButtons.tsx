import type {ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {Widget} from '../../api/generated';
import {moveId} from '../../utils/dashboardLayout';
import IconButton from '../primitives/IconButton';

interface MoveButtonsProps {
  widget: Widget;
  widgetIds: string[];
  /** Calls `onApplied` once the new order holds. */
  onReorder: (widgetIds: string[], onApplied: () => void) => void;
  isDisabled?: boolean;
}

export default function MoveButtons({widget, widgetIds, onReorder, isDisabled}: MoveButtonsProps): ReactElement {
  const index = widgetIds.indexOf(widget.id);

  function moveWidget(offset: number): void {
    const announcement = `${widget.title}, position ${index + offset + 1} of ${widgetIds.length}`;
    onReorder(moveId(widgetIds, widget.id, offset), () => AccessibilityInfo.announceForAccessibility(announcement));
  }

  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${widget.title} up`}
        isDisabled={isDisabled || index === 0}
        onPress={() => moveWidget(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${widget.title} down`}
        isDisabled={isDisabled || index === widgetIds.length - 1}
        onPress={() => moveWidget(1)}
      />
    </>
  );
}
