import type {Aggregation, DashboardSummary, Role, WidgetType} from '../../api/generated';
import {formatCount, joinCaption} from '../../utils/text';
import type {IconName} from '../primitives/Icon';

export const NO_LABEL = 'No label';

export const WIDGET_TYPES: Record<WidgetType, {label: string; icon: IconName}> = {
  kpi: {label: 'Number', icon: 'numeric'},
  line: {label: 'Line', icon: 'chart-line'},
  bar: {label: 'Bars', icon: 'chart-bar'},
  pie: {label: 'Pie', icon: 'chart-pie'},
};

export const AGGREGATION_LABELS: Record<Aggregation, string> = {sum: 'Total', average: 'Average', last: 'Latest value'};

export const AUDIENCE_LABELS: Record<Role, string> = {
  member: 'Everyone',
  manager: 'Managers and administrators',
  admin: 'Administrators',
};

/** Names the sum of a pie's smallest values. Beside averages, that sum must not read as one more average. */
export function getRemainderLabel(aggregation: Aggregation): string {
  return aggregation === 'average' ? 'Total of other averages' : 'All others';
}

export function describeAudience({minimumRole, workspaceName}: DashboardSummary): string {
  return workspaceName ? `${AUDIENCE_LABELS[minimumRole]} in ${workspaceName}` : AUDIENCE_LABELS[minimumRole];
}

export function describeDashboard(dashboard: DashboardSummary): string {
  return joinCaption(formatCount(dashboard.widgetIds.length, 'widget'), describeAudience(dashboard));
}
