import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { isFollowingSession } from '@/domain/catalogue/sessionEdits';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

/** Lists the scheduled sessions that have not started, and whose `field` equals `id`. */
export async function listUpcomingSessions(
  work: UnitOfWork,
  field: 'businessId' | 'activityId' | 'facilityId' | 'seriesId',
  id: string
): Promise<Session[]> {
  const sessions = await work.query(sessionCollection, (query) =>
    query.where(field, '==', id).where('startsAt', '>', work.now)
  );
  return sessions.filter((session) => session.status === 'scheduled');
}

/** Lists the upcoming sessions after `anchor` in its series. */
export async function listFollowingSessions(work: UnitOfWork, anchor: Session): Promise<Session[]> {
  if (anchor.seriesId === null) return [];
  const sessions = await listUpcomingSessions(work, 'seriesId', anchor.seriesId);
  return sessions.filter((session) => isFollowingSession(session, anchor));
}
