import type { Activity, Facility } from '@/domain/catalogue/schemas';
import type { StaffMember } from '@/domain/staff/schemas';
import { combineLoadables, mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useStaff } from '@/hooks/staff/useStaff';
import { useActivities, useFacilities } from './useCatalogue';

/** What a class can be assigned. */
export interface ClassResources {
  activities: Activity[];
  /** Includes archived facilities, which an existing class may still occupy. */
  facilities: Facility[];
  staffMembers: StaffMember[];
}

export function useClassResources(businessId: string): Loadable<ClassResources> {
  return combineLoadables({
    activities: mapLoadable(useActivities(businessId), (activities) =>
      activities.filter(({ archived }) => !archived)
    ),
    facilities: useFacilities(businessId),
    staffMembers: useStaff(businessId),
  });
}
