import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { ActivityParams } from './params';

export const activityScreens: ScreenDefinitions<ActivityParams> = {};
