import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useConnectionStore} from '../../stores/useConnectionStore';
import IconButton from '../primitives/IconButton';
import NetworkRefusedState from './NetworkRefusedState';
import OfflineBanner from './OfflineBanner';
import ScreenHeader, {type ScreenHeaderProps} from './ScreenHeader';

export interface ScreenLayoutProps extends Omit<ScreenHeaderProps, 'leadingButton'> {
  /** Defaults to the back button. */
  leadingButton?: ReactNode;
  /** Follows "Offline ·" in the banner. */
  offlineNote?: string;
  /** Centres the content at a form's width on a tablet, for a list without a detail pane. */
  isNarrow?: boolean;
  children: ReactNode;
}

export default function ScreenLayout({
  leadingButton,
  offlineNote,
  isNarrow = false,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNetworkRefused = useConnectionStore(state => state.isNetworkRefused);
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        {...headerProps}
        leadingButton={
          leadingButton ?? <IconButton icon="arrow-left" label="Back" color="on-brand" onPress={navigation.goBack} />
        }
      />
      <View className="flex-1" style={{marginLeft: insets.left, marginRight: insets.right}}>
        <OfflineBanner note={offlineNote} />
        {isNetworkRefused && <NetworkRefusedState />}
        {/* Hidden instead of unmounted, so that a form keeps what was typed. */}
        <View
          className={isNarrow ? 'w-full max-w-form self-center' : undefined}
          style={{flex: 1, display: isNetworkRefused ? 'none' : 'flex'}}>
          {children}
        </View>
      </View>
    </View>
  );
}
