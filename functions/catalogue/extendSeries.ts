import { businessCollection } from '@/domain/business/schemas';
import {
  activityCollection,
  seriesCollection,
  sessionCollection,
} from '@/domain/catalogue/schemas';
import { expandSeries, getHorizonDate } from '@/domain/catalogue/series';
import { toLocalDate } from '@/domain/core/time';
import { processPartitions } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

/** Needs no facility check: `requireFacilityFree` already treats pending occurrences as taken. */
async function createPendingSessions(
  work: UnitOfWork,
  seriesId: string,
  horizonDate: string
): Promise<void> {
  const series = await work.get(seriesCollection, seriesId);
  const business = await work.get(businessCollection, series.businessId);
  const activity = await work.get(activityCollection, series.activityId);
  if (business.status === 'closed' || activity.archived) {
    work.update(seriesCollection, seriesId, { nextDate: null });
    return;
  }

  const expansion = expandSeries(series, activity, business, horizonDate);
  work.save(seriesCollection, expansion.series);
  for (const session of expansion.sessions) {
    if (session.startsAt > work.now) work.save(sessionCollection, session);
  }
}

export const extendSeries: Job = {
  name: 'extendSeries',
  intervalMinutes: 60,
  async run(ports) {
    const horizonDate = getHorizonDate(toLocalDate(ports.clock.now(), 'utc'));
    const dueSeries = getCollection(ports.db, seriesCollection).where(
      'nextDate',
      '<=',
      horizonDate
    );
    await processPartitions(ports, dueSeries, 'businessId', ({ id }) =>
      runUnitOfWork(ports, (work) => createPendingSessions(work, id, horizonDate))
    );
  },
};
