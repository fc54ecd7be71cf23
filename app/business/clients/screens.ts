import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { ClientsParams } from './params';

export const clientsScreens: ScreenDefinitions<ClientsParams> = {};
