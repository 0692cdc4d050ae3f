import {useDrawerStatus} from '@react-navigation/drawer';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Avatar from '../components/primitives/Avatar';
import Divider from '../components/primitives/Divider';
import IconDisc from '../components/primitives/IconDisc';
import ListRow from '../components/primitives/ListRow';
import SwitchRow from '../components/primitives/SwitchRow';
import Text from '../components/primitives/Text';
import SignOutSheet from '../components/sheets/SignOutSheet';
import {useCurrentUser} from '../hooks/useCurrentUser';
import {useTheme} from '../hooks/useTheme';
import {setThemePreference} from '../stores/useAppearanceStore';
import {openSheet} from '../stores/useSheetStore';

interface DrawerMenuProps {
  onClose: () => void;
}

export default function DrawerMenu({onClose}: DrawerMenuProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const {isDark} = useTheme();

  function openScreen(screenName: 'Workspaces' | 'Settings' | 'Admin'): void {
    onClose();
    navigation.navigate(screenName);
  }

  function confirmSignOut(): void {
    onClose();
    openSheet(<SignOutSheet />);
  }

  return (
    <ScrollView
      testID="drawer-menu"
      aria-hidden={useDrawerStatus() === 'closed'}
      contentContainerStyle={{flexGrow: 1, paddingBottom: insets.bottom}}>
      <View className="gap-0.5 bg-brand pb-4 pr-4" style={{paddingTop: insets.top + 24, paddingLeft: insets.left + 16}}>
        <Avatar name={user.name} size={70} />
        <Text variant="sectionTitle" numberOfLines={3} className="mt-2 text-on-brand">
          {user.name}
        </Text>
        <Text numberOfLines={2} className="text-on-brand-muted">
          {user.email}
        </Text>
        <Text variant="caption" numberOfLines={2} className="text-on-brand-muted">
          {user.organisation.name}
        </Text>
      </View>
      <View className="grow" style={{paddingLeft: insets.left}}>
        <SwitchRow
          title="Dark theme"
          leading={<IconDisc icon="weather-night" tone="warning" />}
          value={isDark}
          onChange={value => setThemePreference(value ? 'dark' : 'light')}
        />
        <Divider />
        <ListRow
          title="Workspaces"
          leading={<IconDisc icon="account-group-outline" />}
          hasChevron
          onPress={() => openScreen('Workspaces')}
        />
        <ListRow
          title="Settings"
          leading={<IconDisc icon="cog-outline" tone="success" />}
          hasChevron
          onPress={() => openScreen('Settings')}
        />
        {user.capabilities.canAdminister && (
          <ListRow
            title="Admin"
            leading={<IconDisc icon="shield-account-outline" />}
            hasChevron
            onPress={() => openScreen('Admin')}
          />
        )}
        <View className="grow" />
        <Divider />
        <ListRow title="Sign out" leading={<IconDisc icon="logout" tone="danger" />} onPress={confirmSignOut} />
      </View>
    </ScrollView>
  );
}
