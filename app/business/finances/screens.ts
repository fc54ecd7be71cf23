import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { FinancesScreen } from './FinancesScreen';
import { OwedRefundsScreen } from './OwedRefundsScreen';
import type { FinancesParams } from './params';
import { PayoutsScreen } from './PayoutsScreen';

export const financesScreens: ScreenDefinitions<FinancesParams> = {
  Finances: { component: FinancesScreen, path: 'business/finances', minimumRole: 'owner' },
  OwedRefunds: { component: OwedRefundsScreen, path: 'business/refunds', minimumRole: 'manager' },
  // Settings opens it from either workspace, so the screen checks the role itself.
  Payouts: { component: PayoutsScreen, path: 'payouts/:businessId' },
};
