import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { ClientDetailScreen } from './ClientDetailScreen';
import { ClientEditorScreen } from './ClientEditorScreen';
import { MergeClientsScreen } from './MergeClientsScreen';
import type { ClientsParams } from './params';

export const clientsScreens: ScreenDefinitions<ClientsParams> = {
  ClientDetail: {
    component: ClientDetailScreen,
    path: 'business/clients/:clientId',
    minimumRole: 'manager',
  },
  ClientEditor: {
    component: ClientEditorScreen,
    path: 'business/client-editor',
    minimumRole: 'manager',
  },
  MergeClients: {
    component: MergeClientsScreen,
    path: 'business/clients/:clientId/merge',
    minimumRole: 'manager',
  },
};
