import { isEqual } from 'es-toolkit/predicate';
import { saveActivityContract, saveFacilityContract } from '@/domain/catalogue/contracts';
import { MAX_CATALOGUE_ITEMS } from '@/domain/catalogue/limits';
import {
  activityCollection,
  facilityCollection,
  sessionCollection,
  type Session,
} from '@/domain/catalogue/schemas';
import { isRental } from '@/domain/catalogue/sessions';
import type { Collection } from '@/domain/core/collection';
import { Refusal } from '@/domain/core/refusal';
import { applySessionChange } from '@/functions/bookings/applySessionChange';
import { getOpenBusiness } from '@/functions/business/getOpenBusiness';
import { defineCallable } from '@/functions/core/callable';
import { createId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import { requireBelowLimit } from '@/functions/core/requireBelowLimit';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { listUpcomingSessions } from './listUpcomingSessions';

/** Returns the item that a save replaces. For a null `id`, checks that there is room for another. */
async function findReplacedItem<Item extends { id: string; businessId: string }>(
  work: UnitOfWork,
  collection: Collection<Item>,
  { id, businessId }: { id: string | null; businessId: string }
): Promise<Item | null> {
  await getOpenBusiness(work, businessId);
  if (id !== null) return work.getInBusiness(collection, id, businessId);

  const items = await work.query(collection, (query) =>
    query.where('businessId', '==', businessId)
  );
  requireBelowLimit(items.length, MAX_CATALOGUE_ITEMS);
  return null;
}

function hasChanges<T>(document: T, changes: Partial<T>): boolean {
  return !isEqual(document, { ...document, ...changes });
}

async function updateSessions(
  work: UnitOfWork,
  sessions: Session[],
  changes: Partial<Session>
): Promise<void> {
  for (const session of sessions) {
    await applySessionChange(work, session, work.update(sessionCollection, session.id, changes));
  }
}

export const saveActivity = defineCallable(
  saveActivityContract,
  ({ requestId, ...input }, context) =>
    runOnce(context, requestId, async (work) => {
      const previous = await findReplacedItem(work, activityCollection, input);
      const id = input.id ?? createId();
      work.save(activityCollection, { ...input, id, currency: 'EUR' });

      // Duration and capacity are only defaults, since each session may have its own.
      const sharedFields = { name: input.name, sport: input.sport, priceCents: input.priceCents };
      if (previous && (input.archived || hasChanges(previous, sharedFields))) {
        const sessions = await listUpcomingSessions(work, 'activityId', id);
        if (input.archived && sessions.length > 0) throw new Refusal('activity_in_use');
        await updateSessions(work, sessions, sharedFields);
      }
      return { id };
    })
);

export const saveFacility = defineCallable(
  saveFacilityContract,
  ({ requestId, ...input }, context) =>
    runOnce(context, requestId, async (work) => {
      const previous = await findReplacedItem(work, facilityCollection, input);
      const id = input.id ?? createId();
      work.save(facilityCollection, { ...input, id });

      const sharedFields = { name: input.name, sport: input.sport };
      if (previous && hasChanges(previous, sharedFields)) {
        const sessions = await listUpcomingSessions(work, 'facilityId', id);
        await updateSessions(work, sessions.filter(isRental), sharedFields);
      }
      return { id };
    })
);
