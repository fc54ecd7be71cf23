import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { SyncParams } from './params';
import { PendingChangesScreen } from './PendingChangesScreen';

export const syncScreens: ScreenDefinitions<SyncParams> = {
  PendingChanges: { component: PendingChangesScreen, path: 'pending-changes' },
};
