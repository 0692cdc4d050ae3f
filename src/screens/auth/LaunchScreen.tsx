import type {ReactElement} from 'react';
import {View} from 'react-native';
import Logo from '../../components/primitives/Logo';

/** Continues the native launch screen while the stored session is read. */
export default function LaunchScreen(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-brand">
      <Logo size={96} />
    </View>
  );
}
