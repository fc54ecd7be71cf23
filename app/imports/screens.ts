import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { ImportClientsScreen } from './ImportClientsScreen';
import { ImportHistoryScreen } from './ImportHistoryScreen';
import type { ImportsParams } from './params';

export const importsScreens: ScreenDefinitions<ImportsParams> = {
  ImportHistory: { component: ImportHistoryScreen, path: 'import' },
  ImportClients: {
    component: ImportClientsScreen,
    path: 'business/import',
    minimumRole: 'manager',
  },
};
