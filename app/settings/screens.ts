import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { SettingsParams } from './params';

export const settingsScreens: ScreenDefinitions<SettingsParams> = {};
