import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { StaffParams } from './params';

export const staffScreens: ScreenDefinitions<StaffParams> = {};
