import {useState} from 'react';
import {useNativeServices} from './useAppServices';

/** One `clientId` for all of a form's submissions, so that a retry after a lost response creates no duplicate. */
export function useClientId(): {clientId: string; renewClientId(): void} {
  const {cryptography} = useNativeServices();
  const [clientId, setClientId] = useState(() => cryptography.generateUuid());
  return {clientId, renewClientId: () => setClientId(cryptography.generateUuid())};
}
