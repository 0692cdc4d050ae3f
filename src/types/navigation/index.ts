import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {DocumentStackParams} from './documents';
import type {PreviewStackParams} from './previews';
import type {WorkspaceStackParams} from './workspaces';

export type TabParams = {
  Home: undefined;
  Documents: undefined;
};

export type DrawerParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type RootStackParams = {Main: NavigatorScreenParams<DrawerParams> | undefined} & DocumentStackParams &
  PreviewStackParams &
  WorkspaceStackParams;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;
