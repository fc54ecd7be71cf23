import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { NutritionParams } from './params';

export const nutritionScreens: ScreenDefinitions<NutritionParams> = {};
