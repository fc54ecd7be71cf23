import { sortBy } from 'es-toolkit/array';
import { buildPlansQuery } from '@/api/memberships';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLiveQuery } from '@/hooks/core/useLiveData';

/** Watches the plans that are on sale, or the archived ones, in ascending order of price. */
export function usePlans(businessId: string, archived = false): Loadable<MembershipPlan[]> {
  return mapLoadable(useLiveQuery(buildPlansQuery(businessId, archived)), (plans) =>
    sortBy(plans, ['priceCents', 'name'])
  );
}
