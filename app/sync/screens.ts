import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { SyncParams } from './params';

export const syncScreens: ScreenDefinitions<SyncParams> = {};
