import {createContext, useContext} from 'react';
import type {AppServices} from '../services/createAppServices';
import type {NativeServices} from '../types/nativeServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const appServices = useContext(AppServicesContext);
  if (!appServices) {
    throw new Error('useAppServices was called outside AppServicesContext');
  }
  return appServices;
}

export function useNativeServices(): NativeServices {
  return useAppServices().nativeServices;
}
