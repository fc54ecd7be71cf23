import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { NoticesParams } from './params';

export const noticesScreens: ScreenDefinitions<NoticesParams> = {};
