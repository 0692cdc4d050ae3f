import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../types/nativeServices';

// By default the library polls a Google address on iOS. The connectivity service probes our own server instead.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkMonitor: NetworkMonitor = {
  // `isConnected` is null while the state is unknown.
  subscribe: listener => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
};
