export type SettingsStackParams = {
  Settings: undefined;
  Authenticator: undefined;
  ChangePassword: undefined;
  MyDevices: undefined;
  UnsentChanges: undefined;
};
