import { z } from 'zod';
import { businessCollection } from '@/domain/business/schemas';
import { seriesCollection, sessionCollection } from '@/domain/catalogue/schemas';
import { getLastReservableDate, listPendingOccurrences } from '@/domain/catalogue/series';
import { getEarliestOverlappingStart, isActiveSession } from '@/domain/catalogue/sessions';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { toLocalDate } from '@/domain/core/time';
import { getEnclosingSpan, hasOverlap, type TimeSpan } from '@/domain/core/timeSpan';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

const facilityLockCollection = defineCollection(
  'facilityLocks',
  z.object({ id: idSchema, version: z.int() })
);

interface FacilityRequest {
  businessId: string;
  facilityId: string;
  spans: TimeSpan[];
  /** Sessions that the request replaces, and that therefore do not conflict with it. */
  ignoredSessionIds?: string[];
  /** A series whose pending occurrences the request replaces. */
  ignoredSeriesId?: string;
}

/**
 * Two transactions that each insert a session share no document. Reading and writing one lock
 * document makes them conflict, so that the second is retried and sees the first one's session.
 */
async function lockFacility(work: UnitOfWork, facilityId: string): Promise<void> {
  const lock = await work.find(facilityLockCollection, facilityId);
  work.save(facilityLockCollection, { id: facilityId, version: (lock?.version ?? 0) + 1 });
}

/** Includes the occurrences of a series that lie beyond its created sessions. */
async function listOccupiedSpans(
  work: UnitOfWork,
  { facilityId, spans, ignoredSessionIds = [], ignoredSeriesId }: FacilityRequest,
  timeZone: string
): Promise<TimeSpan[]> {
  const enclosingSpan = getEnclosingSpan(spans);
  const lastDate = toLocalDate(enclosingSpan.endsAt, timeZone);
  const [sessions, allSeries] = await Promise.all([
    work.query(sessionCollection, (query) =>
      query
        .where('facilityId', '==', facilityId)
        .where('startsAt', '>', getEarliestOverlappingStart(enclosingSpan))
        .where('startsAt', '<', enclosingSpan.endsAt)
    ),
    work.query(seriesCollection, (query) =>
      query.where('facilityId', '==', facilityId).where('nextDate', '<=', lastDate)
    ),
  ]);
  return [
    ...sessions.filter(isActiveSession).filter(({ id }) => !ignoredSessionIds.includes(id)),
    ...allSeries
      .filter(({ id }) => id !== ignoredSeriesId)
      .flatMap((series) => listPendingOccurrences(series, lastDate, timeZone)),
  ];
}

/**
 * Refuses with `facility_occupied` if a class or a booked rental overlaps any of `request.spans`.
 * Call it in the unit of work that saves the session, also when a vacant rental is booked again.
 */
export async function requireFacilityFree(
  work: UnitOfWork,
  request: FacilityRequest
): Promise<void> {
  if (request.spans.length === 0) return;
  await lockFacility(work, request.facilityId);
  const { timeZone } = await work.get(businessCollection, request.businessId);
  // A new series is checked only this far ahead, so nothing may be reserved beyond it.
  const latestStart = Math.max(...request.spans.map((span) => span.startsAt));
  if (toLocalDate(latestStart, timeZone) > getLastReservableDate(toLocalDate(work.now, timeZone))) {
    throw new Refusal('start_too_far_ahead');
  }

  const occupiedSpans = await listOccupiedSpans(work, request, timeZone);
  for (const span of request.spans) {
    const conflict = occupiedSpans.find((occupiedSpan) => hasOverlap(occupiedSpan, span));
    if (conflict) throw new Refusal('facility_occupied', { startsAt: conflict.startsAt, timeZone });
    occupiedSpans.push(span);
  }
}
