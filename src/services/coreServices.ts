import type {QueryClient} from '@tanstack/react-query';
import type {AppConfig} from '../types/appConfig';
import type {NativeServices} from '../types/nativeServices';
import {createCacheInvalidation} from './cache/cacheInvalidation';
import {createCachePersistence, type CachePersistence} from './cache/cachePersistence';
import {createQueryClient} from './cache/queryClient';
import {createConnectivity, type Connectivity} from './connectivity';
import {createOutbox, type Outbox} from './outbox/outbox';
import {createRealtime, type Realtime} from './realtime';
import type {SessionService} from './sessionService';
import {createLocalFiles, type LocalFiles} from './storage/localFiles';
import {createPreferences, type Preferences} from './storage/preferences';
import {createTransfers, type Transfers} from './transfers';

/** What the features' services are built on. */
export interface CoreServices {
  nativeServices: NativeServices;
  preferences: Preferences;
  queryClient: QueryClient;
  cachePersistence: CachePersistence;
  cacheInvalidation: SessionService;
  connectivity: Connectivity;
  realtime: Realtime;
  outbox: Outbox;
  localFiles: LocalFiles;
  transfers: Transfers;
}

export function createCoreServices(nativeServices: NativeServices, config: AppConfig): CoreServices {
  const queryClient = createQueryClient(nativeServices.toast);
  const connectivity = createConnectivity(nativeServices.networkMonitor);
  const realtime = createRealtime(config.serverUrl);
  return {
    nativeServices,
    preferences: createPreferences(nativeServices),
    queryClient,
    cachePersistence: createCachePersistence(nativeServices, queryClient),
    cacheInvalidation: createCacheInvalidation(queryClient, realtime),
    connectivity,
    realtime,
    outbox: createOutbox(nativeServices, connectivity.checkReachability),
    localFiles: createLocalFiles(nativeServices),
    transfers: createTransfers(nativeServices),
  };
}
