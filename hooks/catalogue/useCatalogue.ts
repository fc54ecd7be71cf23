import { buildActivitiesQuery, buildFacilitiesQuery } from '@/api/catalogue';
import type { Activity, Facility } from '@/domain/catalogue/schemas';
import { combineLoadables, mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLiveQuery } from '@/hooks/core/useLiveData';

/** Numeric, so that "Court 2" precedes "Court 10". */
const nameCollator = new Intl.Collator(undefined, { numeric: true });

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Watches a business's activities by name, archived ones included. */
export function useActivities(businessId: string): Loadable<Activity[]> {
  return mapLoadable(useLiveQuery(buildActivitiesQuery(businessId)), sortByName);
}

/** Watches a business's facilities by name, archived ones included. */
export function useFacilities(businessId: string): Loadable<Facility[]> {
  return mapLoadable(useLiveQuery(buildFacilitiesQuery(businessId)), sortByName);
}

export function useCatalogue(
  businessId: string
): Loadable<{ activities: Activity[]; facilities: Facility[] }> {
  return combineLoadables({
    activities: useActivities(businessId),
    facilities: useFacilities(businessId),
  });
}
