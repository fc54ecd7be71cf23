export type SettingsParams = {
  Settings: undefined;
  ProfileEditor: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
};
