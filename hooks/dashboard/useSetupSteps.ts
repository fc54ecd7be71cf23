import { buildAnyDocumentQuery, type BusinessDocument } from '@/api/dashboard';
import { hasPaymentVendor } from '@/api/purchases';
import {
  activityCollection,
  facilityCollection,
  sessionCollection,
} from '@/domain/catalogue/schemas';
import { clientCollection } from '@/domain/clients/schemas';
import type { Collection } from '@/domain/core/collection';
import { planCollection } from '@/domain/memberships/schemas';
import { useClub } from '@/hooks/business/useClub';
import { combineLoadables, mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLiveQuery } from '@/hooks/core/useLiveData';

export interface SetupStep {
  name: 'catalogue' | 'sessions' | 'plans' | 'clients' | 'payouts';
  isDone: boolean;
}

function useHasDocuments(collection: Collection<BusinessDocument>): Loadable<boolean> {
  const query = buildAnyDocumentQuery(collection, useClub().business.id);
  return mapLoadable(useLiveQuery(query), (documents) => documents.length > 0);
}

/** Lists what a new business sets up before it trades. The list is empty while it loads. */
export function useSetupSteps(): SetupStep[] {
  const { business, staff } = useClub();
  const { data } = combineLoadables({
    hasActivities: useHasDocuments(activityCollection),
    hasFacilities: useHasDocuments(facilityCollection),
    hasSessions: useHasDocuments(sessionCollection),
    hasPlans: useHasDocuments(planCollection),
    hasClients: useHasDocuments(clientCollection),
  });
  if (!data) return [];

  const steps: SetupStep[] = [
    { name: 'catalogue', isDone: data.hasActivities || data.hasFacilities },
    { name: 'sessions', isDone: data.hasSessions },
    { name: 'plans', isDone: data.hasPlans },
    { name: 'clients', isDone: data.hasClients },
  ];
  if (staff.role === 'owner' && hasPaymentVendor()) {
    steps.push({ name: 'payouts', isDone: business.payoutsEnabled });
  }
  return steps;
}
