import { createAccountStore } from './createAccountStore';

interface PurchaseState {
  /** True from the start of a purchase until the server has seen its receipt. */
  hasUnconfirmedPurchase: boolean;
}

export const usePurchaseStore = createAccountStore<PurchaseState>({
  name: 'purchases',
  version: 1,
  initialState: { hasUnconfirmedPurchase: false },
});
