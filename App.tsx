import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import type {AppConfig} from './src/types/appConfig';
import type {NativeServices} from './src/types/nativeServices';

interface AppProps {
  nativeServices: NativeServices;
  config: AppConfig;
}

export default function App(_props: AppProps): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-brand">
      <Text className="font-bold text-4xl text-on-brand">Portico</Text>
    </View>
  );
}
