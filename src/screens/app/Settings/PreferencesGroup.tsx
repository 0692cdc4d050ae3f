import type {ReactElement} from 'react';
import {getErrorMessage} from '../../../api/errorMessages';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import SwitchRow from '../../../components/primitives/SwitchRow';
import OptionPickerSheet, {type PickerOption} from '../../../components/sheets/OptionPickerSheet';
import {useAccount, useUpdateAccount} from '../../../hooks/queries/account';
import {setThemePreference, useAppearanceStore, type ThemePreference} from '../../../stores/useAppearanceStore';
import {openSheet} from '../../../stores/useSheetStore';

const THEME_OPTIONS: PickerOption<ThemePreference>[] = [
  {value: 'system', label: 'Same as device', leading: <IconDisc icon="cellphone" tone="neutral" />},
  {value: 'light', label: 'Light', leading: <IconDisc icon="white-balance-sunny" tone="warning" />},
  {value: 'dark', label: 'Dark', leading: <IconDisc icon="weather-night" />},
];

export default function PreferencesGroup(): ReactElement {
  const themePreference = useAppearanceStore(state => state.themePreference);
  const {data: account, error} = useAccount();
  const updateAccount = useUpdateAccount();
  const settings = updateAccount.isPending ? updateAccount.variables : account;

  function openThemePicker(): void {
    openSheet(
      <OptionPickerSheet title="Theme" options={THEME_OPTIONS} value={themePreference} onPick={setThemePreference} />,
    );
  }

  return (
    <RowGroup caption="Preferences">
      <ListRow
        title="Theme"
        caption={THEME_OPTIONS.find(option => option.value === themePreference)?.label}
        leading={<IconDisc icon="theme-light-dark" tone="warning" />}
        hasChevron
        onPress={openThemePicker}
      />
      <SwitchRow
        title="E-mail notifications"
        caption={
          error && !account ? getErrorMessage(error) : 'For mentions, tasks and approvals still unread after 15 minutes'
        }
        leading={<IconDisc icon="email-outline" />}
        needsConnection
        isDisabled={!account}
        value={settings?.emailNotificationsEnabled ?? false}
        onChange={emailNotificationsEnabled => updateAccount.mutate({emailNotificationsEnabled})}
      />
    </RowGroup>
  );
}
