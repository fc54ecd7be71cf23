import { createAccountStore } from './createAccountStore';

interface DashboardState {
  /** The businesses whose setup checklist the user has hidden. */
  hiddenChecklistIds: string[];
}

export const useDashboardStore = createAccountStore<DashboardState>({
  name: 'dashboard',
  version: 1,
  initialState: { hiddenChecklistIds: [] },
});

export function hideSetupChecklist(businessId: string): void {
  useDashboardStore.setState(({ hiddenChecklistIds }) => ({
    hiddenChecklistIds: [...hiddenChecklistIds, businessId],
  }));
}
