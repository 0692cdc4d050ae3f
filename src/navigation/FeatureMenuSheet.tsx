import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Tile from '../components/primitives/Tile';
import BottomSheet from '../components/sheets/BottomSheet';
import {useCloseSheet} from '../hooks/useCloseSheet';

export default function FeatureMenuSheet(): ReactElement {
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();

  function openScreen(screenName: 'Workspaces'): void {
    closeSheet();
    navigation.navigate(screenName);
  }

  return (
    <BottomSheet>
      <View className="flex-row flex-wrap">
        <Tile icon="account-group-outline" label="Workspaces" onPress={() => openScreen('Workspaces')} />
      </View>
    </BottomSheet>
  );
}
