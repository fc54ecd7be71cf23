import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { TrainParams } from './params';

export const trainScreens: ScreenDefinitions<TrainParams> = {};
