import { DeleteAccountScreen } from './DeleteAccountScreen';
import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import type { SettingsParams } from './params';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens: ScreenDefinitions<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  ProfileEditor: { component: ProfileEditorScreen, path: 'settings/profile' },
  NotificationSettings: { component: NotificationSettingsScreen, path: 'settings/notifications' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
};
