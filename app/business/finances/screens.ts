import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { FinancesParams } from './params';

export const financesScreens: ScreenDefinitions<FinancesParams> = {};
