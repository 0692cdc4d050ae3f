import ApiKeysScreen from '../../screens/app/DashboardAdmin/apiKeys/ApiKeysScreen';
import AdminDashboardScreen from '../../screens/app/DashboardAdmin/dashboards/AdminDashboardScreen';
import AdminDashboardsScreen from '../../screens/app/DashboardAdmin/dashboards/AdminDashboardsScreen';
import DashboardEditorScreen from '../../screens/app/DashboardAdmin/dashboards/DashboardEditorScreen';
import MetricImportScreen from '../../screens/app/DashboardAdmin/metricImport/MetricImportScreen';
import AdminMetricScreen from '../../screens/app/DashboardAdmin/metrics/AdminMetricScreen';
import AdminMetricsScreen from '../../screens/app/DashboardAdmin/metrics/AdminMetricsScreen';
import NewMetricPointScreen from '../../screens/app/DashboardAdmin/metrics/NewMetricPointScreen';
import WidgetEditorScreen from '../../screens/app/DashboardAdmin/widgets/WidgetEditorScreen';
import CustomiseDashboardScreen from '../../screens/app/Dashboards/CustomiseDashboardScreen';
import DashboardScreen from '../../screens/app/Dashboards/DashboardScreen';
import WidgetScreen from '../../screens/app/Dashboards/WidgetScreen';
import {RootStack} from '../RootStack';

// From iOS 26 a swipe anywhere goes back, which would take over a drag across a chart. The edge swipe stays.
const CHART_SCREEN_OPTIONS = {fullScreenGestureEnabled: false};

export const dashboardScreens = (
  <>
    <RootStack.Screen name="Dashboard" component={DashboardScreen} options={CHART_SCREEN_OPTIONS} />
    <RootStack.Screen name="CustomiseDashboard" component={CustomiseDashboardScreen} />
    <RootStack.Screen name="Widget" component={WidgetScreen} options={CHART_SCREEN_OPTIONS} />
    <RootStack.Screen name="AdminDashboards" component={AdminDashboardsScreen} />
    <RootStack.Screen name="AdminDashboard" component={AdminDashboardScreen} />
    <RootStack.Screen name="DashboardEditor" component={DashboardEditorScreen} />
    <RootStack.Screen name="WidgetEditor" component={WidgetEditorScreen} options={CHART_SCREEN_OPTIONS} />
    <RootStack.Screen name="AdminMetrics" component={AdminMetricsScreen} />
    <RootStack.Screen name="AdminMetric" component={AdminMetricScreen} />
    <RootStack.Screen name="NewMetricPoint" component={NewMetricPointScreen} />
    <RootStack.Screen name="MetricImport" component={MetricImportScreen} />
    <RootStack.Screen name="ApiKeys" component={ApiKeysScreen} />
  </>
);
