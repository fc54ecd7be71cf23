import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { ImportsParams } from './params';

export const importsScreens: ScreenDefinitions<ImportsParams> = {};
