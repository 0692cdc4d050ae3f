import {useState, type ReactElement} from 'react';
import PinButton from '../../../components/dashboards/PinButton';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import {getVisibleData} from '../../../components/states/queryData';
import QueryView from '../../../components/states/QueryView';
import UnavailableState from '../../../components/states/UnavailableState';
import {useDashboard, useLastUpdatedNote} from '../../../hooks/queries/dashboards';
import {DEFAULT_RANGE} from '../../../services/dashboards/dashboardQueries';
import type {RootScreenProps} from '../../../types/navigation';
import ChartsSkeleton from './ChartsSkeleton';
import WidgetDetail from './WidgetDetail';

export default function WidgetScreen({route: {params}}: RootScreenProps<'Widget'>): ReactElement {
  const [range, setRange] = useState(params.range ?? DEFAULT_RANGE);
  const dashboardQuery = useDashboard(params.dashboardId);
  const dashboard = getVisibleData(dashboardQuery);
  const widget = dashboard?.widgets.find(({id}) => id === params.widgetId);
  return (
    <ScreenLayout
      title={widget?.title ?? 'Widget'}
      subtitle={dashboard?.title}
      offlineNote={useLastUpdatedNote(widget && [widget], range)}
      actions={widget && <PinButton widget={widget} color="on-brand" />}>
      <QueryView query={dashboardQuery} skeleton={<ChartsSkeleton />}>
        {() =>
          widget ? (
            <WidgetDetail widget={widget} range={range} onRangeChange={setRange} />
          ) : (
            <UnavailableState message="An administrator deleted this widget." />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
