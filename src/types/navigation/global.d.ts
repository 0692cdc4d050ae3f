import type {RootStackParams} from './index';

// Types `useNavigation()`.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
