import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { CatalogueActivityEditorScreen } from './CatalogueActivityEditorScreen';
import { CatalogueScreen } from './CatalogueScreen';
import { FacilityEditorScreen } from './FacilityEditorScreen';
import type { CatalogueParams } from './params';
import { SessionEditorScreen } from './SessionEditorScreen';

export const catalogueScreens: ScreenDefinitions<CatalogueParams> = {
  Catalogue: { component: CatalogueScreen, path: 'business/catalogue', minimumRole: 'manager' },
  CatalogueActivityEditor: {
    component: CatalogueActivityEditorScreen,
    path: 'business/catalogue/activity',
    minimumRole: 'manager',
  },
  FacilityEditor: {
    component: FacilityEditorScreen,
    path: 'business/catalogue/facility',
    minimumRole: 'manager',
  },
  SessionEditor: {
    component: SessionEditorScreen,
    path: 'business/timetable/session',
    minimumRole: 'manager',
  },
};
