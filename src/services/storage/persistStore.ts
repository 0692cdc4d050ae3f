import type {StoreApi} from 'zustand';
import type {NativeServices, Unsubscribe} from '../../types/nativeServices';
import type {SessionService} from '../sessionService';
import {createEncryptedStore} from './encryptedStore';

/** Keeps a small zustand store of JSON state on the device, encrypted, until the session ends. */
export function persistStore<State>(
  nativeServices: NativeServices,
  storeId: string,
  store: StoreApi<State>,
): Required<SessionService> {
  const encryptedStore = createEncryptedStore(nativeServices, storeId);
  let unsubscribe: Unsubscribe | undefined;
  return {
    async start() {
      await encryptedStore.open();
      // The state is replaced, because work of the previous session may have changed it after `stop`.
      store.setState({...store.getInitialState(), ...encryptedStore.readValue<State>('state')}, true);
      unsubscribe = store.subscribe(state => encryptedStore.writeValue('state', state));
    },
    stop() {
      unsubscribe?.();
      store.setState(store.getInitialState(), true);
    },
    clearData: () => encryptedStore.destroy(),
  };
}
