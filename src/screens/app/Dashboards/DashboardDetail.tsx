import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import WidgetGrid from '../../../components/dashboards/WidgetGrid';
import RangeControl from '../../../components/dashboards/RangeControl';
import ScrollContent from '../../../components/layout/ScrollContent';
import Button from '../../../components/primitives/Button';
import Text from '../../../components/primitives/Text';
import QueryView from '../../../components/states/QueryView';
import {listVisibleWidgets} from '../../../utils/dashboardLayout';
import ChartsSkeleton from './ChartsSkeleton';
import NoWidgetsState from './NoWidgetsState';
import UnsavedLayoutNotice from './UnsavedLayoutNotice';
import type {DashboardView} from './useDashboardView';

interface DashboardDetailProps {
  view: DashboardView;
  /** Set in a pane, whose header belongs to the list. */
  hasTitle?: boolean;
}

export default function DashboardDetail({view, hasTitle = false}: DashboardDetailProps): ReactElement {
  const navigation = useNavigation();
  return (
    <QueryView query={view.query} skeleton={<ChartsSkeleton hasTiles />}>
      {dashboard => {
        const widgets = listVisibleWidgets(dashboard);
        return (
          <ScrollContent>
            {hasTitle && (
              <View className="-my-1.5 flex-row items-center">
                <Text role="heading" variant="sectionTitle" className="flex-1">
                  {dashboard.title}
                </Text>
                <Button
                  variant="link"
                  icon="tune-variant"
                  label="Customise"
                  isDisabled={dashboard.widgets.length === 0}
                  onPress={() => navigation.navigate('CustomiseDashboard', {dashboardId: dashboard.id})}
                />
              </View>
            )}
            <UnsavedLayoutNotice dashboardId={dashboard.id} />
            {widgets.length > 0 ? (
              <>
                <RangeControl value={view.range} onChange={view.setRange} />
                <WidgetGrid widgets={widgets} range={view.range} />
              </>
            ) : (
              <NoWidgetsState dashboard={dashboard} />
            )}
          </ScrollContent>
        );
      }}
    </QueryView>
  );
}
