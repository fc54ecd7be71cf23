import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { ExploreParams } from './params';

export const exploreScreens: ScreenDefinitions<ExploreParams> = {};
