import type { Club } from '@/api/workspace';
import { createAccountStore } from './createAccountStore';

interface WorkspaceState {
  /** The last known server state. It selects screens only; the server checks every request. */
  clubs: Club[];
  /** Null in the member workspace. */
  activeBusinessId: string | null;
}

export const useWorkspaceStore = createAccountStore<WorkspaceState>({
  name: 'workspace',
  version: 1,
  initialState: { clubs: [], activeBusinessId: null },
});

export function switchWorkspace(businessId: string | null): void {
  useWorkspaceStore.setState({ activeBusinessId: businessId });
}

export function selectActiveClub({ clubs, activeBusinessId }: WorkspaceState): Club | null {
  return clubs.find((club) => club.business.id === activeBusinessId) ?? null;
}
