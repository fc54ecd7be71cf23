import type { Club } from '@/api/workspace';
import { hasRole, type StaffRole } from '@/domain/core/roles';
import { useRequiredValue } from '@/hooks/core/useRequiredValue';
import { selectActiveClub, useWorkspaceStore } from '@/store/workspace';

/** Returns the business and role of the current workspace. Only for business screens. */
export function useClub(): Club {
  return useRequiredValue(useWorkspaceStore(selectActiveClub), 'a business workspace');
}

export function useHasRole(minimumRole: StaffRole): boolean {
  return hasRole(useClub().staff.role, minimumRole);
}
