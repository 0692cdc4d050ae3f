import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import BiometricOfferScreen from '../screens/auth/BiometricOfferScreen';
import LaunchScreen from '../screens/auth/LaunchScreen';
import {useLockStore} from '../stores/useLockStore';
import InputBlocker from './InputBlocker';
import UnlockNavigator from './UnlockNavigator';

interface LockBoundaryProps {
  children: ReactNode;
}

/** Draws the lock, the offer or the app switcher's cover over `children`. They stay mounted, so forms keep their text. */
export default function LockBoundary({children}: LockBoundaryProps): ReactElement {
  const {isLocked, isOfferPending, isCovered} = useLockStore();
  const isHidden = isLocked || isOfferPending;
  return (
    <View className="flex-1">
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={{flex: 1, opacity: isHidden ? 0 : 1, pointerEvents: isHidden ? 'none' : 'auto'}}>
        {children}
      </View>
      {isHidden && (
        <View className="absolute inset-0">
          <InputBlocker />
          {isLocked ? <UnlockNavigator /> : <BiometricOfferScreen />}
        </View>
      )}
      {isCovered && !isHidden && (
        <View testID="app-switcher-cover" className="absolute inset-0">
          <LaunchScreen />
        </View>
      )}
    </View>
  );
}
