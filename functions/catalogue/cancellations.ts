import { cancelSeriesContract, cancelSessionBatchContract } from '@/domain/catalogue/contracts';
import { seriesCollection, sessionCollection, type Session } from '@/domain/catalogue/schemas';
import type { StaffMember } from '@/domain/staff/schemas';
import { cancelSessions } from '@/functions/bookings/cancelSessions';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { listFollowingSessions } from './listUpcomingSessions';

function cancelUnfinishedSessions(
  work: UnitOfWork,
  sessions: Session[],
  actor: StaffMember
): Promise<void> {
  const sessionIds = sessions.filter(({ endsAt }) => endsAt > work.now).map(({ id }) => id);
  return cancelSessions(work, sessionIds, actor);
}

export const cancelSeries = defineCallable(
  cancelSeriesContract,
  ({ businessId, sessionId }, context) =>
    runUnitOfWork(context, async (work) => {
      const anchor = await work.getInBusiness(sessionCollection, sessionId, businessId);
      const followingSessions = await listFollowingSessions(work, anchor);
      if (anchor.seriesId !== null) {
        const series = await work.get(seriesCollection, anchor.seriesId);
        work.update(seriesCollection, series.id, { nextDate: null });
      }
      await cancelUnfinishedSessions(work, [anchor, ...followingSessions], context.staff);
      return null;
    })
);

export const cancelSessionBatch = defineCallable(
  cancelSessionBatchContract,
  ({ businessId, sessionIds }, context) =>
    runUnitOfWork(context, async (work) => {
      await work.prefetch(sessionIds.map((id) => [sessionCollection, id]));
      const sessions = await Promise.all(
        sessionIds.map((id) => work.getInBusiness(sessionCollection, id, businessId))
      );
      await cancelUnfinishedSessions(work, sessions, context.staff);
      return null;
    })
);
