export type SettingsStackParams = {
  Settings: undefined;
  SsoSettings: undefined;
};
