export type SettingsStackParams = {
  Settings: undefined;
  Authenticator: undefined;
  ChangePassword: undefined;
  MyDevices: undefined;
  SsoSettings: undefined;
  UnsentChanges: undefined;
};
