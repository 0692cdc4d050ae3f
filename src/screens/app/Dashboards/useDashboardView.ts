import {useState} from 'react';
import type {Dashboard, RangeName} from '../../../api/generated';
import type {QueryState} from '../../../components/states/queryData';
import {useDashboard, useLastUpdatedNote} from '../../../hooks/queries/dashboards';
import {DEFAULT_RANGE} from '../../../services/dashboards/dashboardQueries';
import {listVisibleWidgets} from '../../../utils/dashboardLayout';

/** What a dashboard's content shares with the header above it, as a screen or as a pane. */
export interface DashboardView {
  query: QueryState<Dashboard>;
  range: RangeName;
  setRange(range: RangeName): void;
  offlineNote: string | undefined;
}

export function useDashboardView(dashboardId: string | undefined): DashboardView {
  const query = useDashboard(dashboardId);
  const [range, setRange] = useState(DEFAULT_RANGE);
  return {query, range, setRange, offlineNote: useLastUpdatedNote(query.data && listVisibleWidgets(query.data), range)};
}
