import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { BookingsParams } from './params';

export const bookingsScreens: ScreenDefinitions<BookingsParams> = {};
