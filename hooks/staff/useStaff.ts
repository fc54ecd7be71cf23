import { sortBy } from 'es-toolkit/array';
import { buildInvitationsQuery, buildStaffQuery } from '@/api/staff';
import { Refusal } from '@/domain/core/refusal';
import { STAFF_ROLES } from '@/domain/core/roles';
import { normalizeText } from '@/domain/core/text';
import type { Invitation, StaffMember } from '@/domain/staff/schemas';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLiveQuery } from '@/hooks/core/useLiveData';

/** Returns the active staff, from the owner down and then by name. */
export function useStaff(businessId: string): Loadable<StaffMember[]> {
  return mapLoadable(useLiveQuery(buildStaffQuery(businessId)), (members) =>
    sortBy(members, [
      ({ role }) => -STAFF_ROLES.indexOf(role),
      ({ displayName }) => normalizeText(displayName),
    ])
  );
}

export function useStaffMember(businessId: string, userId: string): Loadable<StaffMember> {
  const staff = useStaff(businessId);
  const member = staff.data?.find((candidate) => candidate.userId === userId);
  const isMissing = staff.data !== undefined && member === undefined;
  return { ...staff, data: member, error: isMissing ? new Refusal('not_found') : staff.error };
}

export function useSentInvitations(businessId: string): Loadable<Invitation[]> {
  return useLiveQuery(buildInvitationsQuery('businessId', businessId));
}
