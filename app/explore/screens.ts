import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { BusinessPageScreen } from './BusinessPageScreen';
import type { ExploreParams } from './params';

export const exploreScreens: ScreenDefinitions<ExploreParams> = {
  BusinessPage: { component: BusinessPageScreen, path: 'clubs/:businessId' },
};
