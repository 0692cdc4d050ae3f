import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useDashboards, usePinnedWidgets} from '../../hooks/queries/dashboards';
import {useOpenTab} from '../../hooks/useOpenTab';
import {DEFAULT_RANGE} from '../../services/dashboards/dashboardQueries';
import {mergeClasses} from '../../utils/mergeClasses';
import IconDisc from '../primitives/IconDisc';
import ListRow from '../primitives/ListRow';
import RowGroup from '../primitives/RowGroup';
import SectionTitle from '../primitives/SectionTitle';
import {getVisibleData} from '../states/queryData';
import WidgetGrid from './WidgetGrid';

interface PinnedWidgetsProps {
  className?: string;
}

/** Home's section of pinned widgets, over the last 30 days. It is absent while there is nothing to pin. */
export default function PinnedWidgets({className}: PinnedWidgetsProps): ReactElement | null {
  const openTab = useOpenTab();
  const widgets = getVisibleData(usePinnedWidgets());
  const canPin = useDashboards().data?.some(dashboard => dashboard.widgetIds.length > 0);
  if (!widgets || (widgets.length === 0 && !canPin)) {
    return null;
  }
  return (
    <View className={mergeClasses('gap-3', className)}>
      <SectionTitle>Pinned</SectionTitle>
      {widgets.length > 0 ? (
        <WidgetGrid widgets={widgets} range={DEFAULT_RANGE} />
      ) : (
        <RowGroup>
          <ListRow
            title="Pin the figures you follow"
            caption="They appear here, and stay available offline"
            leading={<IconDisc icon="pin-outline" />}
            hasChevron
            onPress={() => openTab('Dashboards')}
          />
        </RowGroup>
      )}
    </View>
  );
}
