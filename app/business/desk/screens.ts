import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { DeskParams } from './params';

export const deskScreens: ScreenDefinitions<DeskParams> = {};
