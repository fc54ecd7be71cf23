import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { MembershipsParams } from './params';

export const membershipsScreens: ScreenDefinitions<MembershipsParams> = {};
