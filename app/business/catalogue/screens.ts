import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { CatalogueParams } from './params';

export const catalogueScreens: ScreenDefinitions<CatalogueParams> = {};
