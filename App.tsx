import {QueryClientProvider} from '@tanstack/react-query';
import {colorScheme} from 'nativewind';
import {useEffect, useState, type ReactElement} from 'react';
import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import RootErrorBoundary from './src/components/states/RootErrorBoundary';
import {AppServicesContext} from './src/hooks/useAppServices';
import RootNavigator from './src/navigation/RootNavigator';
import {destroyStoredCache} from './src/services/cache/cachePersistence';
import {createAppServices} from './src/services/createAppServices';
import {useAppearanceStore} from './src/stores/useAppearanceStore';
import type {AppConfig} from './src/types/appConfig';
import type {NativeServices} from './src/types/nativeServices';

interface AppProps {
  nativeServices: NativeServices;
  config: AppConfig;
}

function ServicesRoot({nativeServices, config}: AppProps): ReactElement {
  const [appServices] = useState(() => createAppServices(nativeServices, config));
  const [startError, setStartError] = useState<unknown>();

  useEffect(() => {
    appServices.startApp().catch(setStartError);
    return appServices.stopApp;
  }, [appServices]);

  if (startError) {
    throw startError;
  }
  return (
    <AppServicesContext value={appServices}>
      <QueryClientProvider client={appServices.queryClient}>
        <RootNavigator />
      </QueryClientProvider>
    </AppServicesContext>
  );
}

export default function App(appProps: AppProps): ReactElement {
  const themePreference = useAppearanceStore(state => state.themePreference);
  useEffect(() => colorScheme.set(themePreference), [themePreference]);

  return (
    <GestureHandlerRootView style={{flex: 1}}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          {/* Hides the native launch screen, which would show during screen transitions. */}
          <View className="flex-1 bg-background">
            <RootErrorBoundary onClearCache={() => destroyStoredCache(appProps.nativeServices)}>
              <ServicesRoot {...appProps} />
            </RootErrorBoundary>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
