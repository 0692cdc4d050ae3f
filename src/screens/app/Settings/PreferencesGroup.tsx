import type {ReactElement} from 'react';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import OptionPickerSheet, {type PickerOption} from '../../../components/sheets/OptionPickerSheet';
import {setThemePreference, useAppearanceStore, type ThemePreference} from '../../../stores/useAppearanceStore';
import {openSheet} from '../../../stores/useSheetStore';
import EmailNotificationsRow from './EmailNotificationsRow';

const THEME_OPTIONS: PickerOption<ThemePreference>[] = [
  {value: 'system', label: 'Same as device', leading: <IconDisc icon="cellphone" tone="neutral" />},
  {value: 'light', label: 'Light', leading: <IconDisc icon="white-balance-sunny" tone="warning" />},
  {value: 'dark', label: 'Dark', leading: <IconDisc icon="weather-night" />},
];

export default function PreferencesGroup(): ReactElement {
  const themePreference = useAppearanceStore(state => state.themePreference);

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
      <EmailNotificationsRow />
    </RowGroup>
  );
}
