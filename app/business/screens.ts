import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { BusinessParams } from './params';

export const businessScreens: ScreenDefinitions<BusinessParams> = {};
