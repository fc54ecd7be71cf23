import { seriesCollection, sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { getEarliestOverlappingStart, isActiveSession } from '@/domain/catalogue/sessions';
import { hasOverlap } from '@/domain/core/timeSpan';
import type { StaffMember } from '@/domain/staff/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

type Assignment = Pick<Session, 'instructorId' | 'instructorName'>;

/**
 * An empty `instructorName` flags the session in the timetable. The name cannot stay, since account
 * deletion finds it by `instructorId`.
 */
function buildAssignment(substitute: StaffMember | null): Assignment {
  if (!substitute) return { instructorId: null, instructorName: '' };
  return { instructorId: substitute.userId, instructorName: substitute.displayName };
}

async function listUnfinishedSessions(work: UnitOfWork, member: StaffMember): Promise<Session[]> {
  const earliestStart = getEarliestOverlappingStart({ startsAt: work.now, endsAt: work.now });
  const sessions = await work.query(sessionCollection, (query) =>
    query
      .where('businessId', '==', member.businessId)
      .where('instructorId', '==', member.userId)
      .where('startsAt', '>', earliestStart)
  );
  return sessions.filter((session) => isActiveSession(session) && session.endsAt > work.now);
}

/**
 * Gives the unfinished sessions and the series of `member` to `substitute`, except where the
 * substitute already teaches at that time. Returns how many sessions are left unassigned.
 */
export async function reassignSessions(
  work: UnitOfWork,
  member: StaffMember,
  substitute: StaffMember | null
): Promise<number> {
  const [sessions, substituteSessions, seriesList] = await Promise.all([
    listUnfinishedSessions(work, member),
    substitute ? listUnfinishedSessions(work, substitute) : [],
    work.findWhere(seriesCollection, {
      businessId: member.businessId,
      instructorId: member.userId,
    }),
  ]);
  const unassignedSessions = sessions.filter(
    (session) => !substitute || substituteSessions.some((other) => hasOverlap(session, other))
  );

  for (const session of sessions) {
    const isUnassigned = unassignedSessions.includes(session);
    work.update(sessionCollection, session.id, buildAssignment(isUnassigned ? null : substitute));
  }
  for (const series of seriesList) {
    const isUnassigned = unassignedSessions.some((session) => session.seriesId === series.id);
    work.update(seriesCollection, series.id, buildAssignment(isUnassigned ? null : substitute));
  }
  return unassignedSessions.length;
}
