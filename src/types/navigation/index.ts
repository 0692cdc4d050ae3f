import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {DocumentStackParams} from './documents';
import type {PreviewStackParams} from './previews';
import type {AdminStackParams} from './admin';
import type {ApprovalStackParams} from './approvals';
import type {CalendarStackParams} from './calendar';
import type {ChatStackParams} from './chat';
import type {DashboardStackParams} from './dashboards';
import type {NotificationStackParams} from './notifications';
import type {SearchStackParams} from './search';
import type {SettingsStackParams} from './settings';
import type {TaskStackParams} from './tasks';
import type {WorkspaceStackParams} from './workspaces';

export type TabParams = {
  Home: undefined;
  Dashboards: undefined;
  Documents: undefined;
  Chat: undefined;
};

export type DrawerParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type RootStackParams = {Main: NavigatorScreenParams<DrawerParams> | undefined} & DocumentStackParams &
  PreviewStackParams &
  AdminStackParams &
  ApprovalStackParams &
  CalendarStackParams &
  ChatStackParams &
  DashboardStackParams &
  NotificationStackParams &
  SearchStackParams &
  SettingsStackParams &
  TaskStackParams &
  WorkspaceStackParams;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;
