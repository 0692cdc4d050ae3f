import type {Aggregation, DashboardSummary, RangeName, Role, WidgetType} from '../../api/generated';
import {formatCount, joinCaption} from '../../utils/text';
import type {IconName} from '../primitives/Icon';

export const RANGE_SEGMENTS: {value: RangeName; label: string}[] = [
  {value: '7d', label: '7 days'},
  {value: '30d', label: '30 days'},
  {value: '90d', label: '90 days'},
  {value: '1y', label: '1 year'},
  {value: 'all', label: 'All'},
];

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

export function describeAudience({minimumRole, workspaceName}: DashboardSummary): string {
  return workspaceName ? `${AUDIENCE_LABELS[minimumRole]} in ${workspaceName}` : AUDIENCE_LABELS[minimumRole];
}

export function describeDashboard(dashboard: DashboardSummary): string {
  return joinCaption(formatCount(dashboard.widgetIds.length, 'widget'), describeAudience(dashboard));
}
