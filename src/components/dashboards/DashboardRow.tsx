import type {ReactElement} from 'react';
import type {DashboardSummary} from '../../api/generated';
import IconDisc from '../primitives/IconDisc';
import ListRow from '../primitives/ListRow';
import {describeDashboard} from './widgetLabels';

interface DashboardRowProps {
  dashboard: DashboardSummary;
  isSelected?: boolean;
  onPress: () => void;
}

export default function DashboardRow({dashboard, ...rowProps}: DashboardRowProps): ReactElement {
  return (
    <ListRow
      title={dashboard.title}
      caption={describeDashboard(dashboard)}
      leading={<IconDisc icon="chart-box-outline" isSquare />}
      hasChevron
      {...rowProps}
    />
  );
}
