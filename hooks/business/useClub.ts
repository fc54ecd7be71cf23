import type { Club } from '@/api/workspace';
import { useRequiredValue } from '@/hooks/core/useRequiredValue';
import { selectActiveClub, useWorkspaceStore } from '@/store/workspace';

/** Returns the business and role of the current workspace. Only for business screens. */
export function useClub(): Club {
  return useRequiredValue(useWorkspaceStore(selectActiveClub), 'a business workspace');
}
