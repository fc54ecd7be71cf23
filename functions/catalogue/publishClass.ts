import type { Business } from '@/domain/business/schemas';
import { publishClassContract, type NewClass } from '@/domain/catalogue/contracts';
import { MAX_RUNNING_SERIES } from '@/domain/catalogue/limits';
import { planClass, type ClassPlan } from '@/domain/catalogue/planClass';
import {
  activityCollection,
  facilityCollection,
  seriesCollection,
  sessionCollection,
} from '@/domain/catalogue/schemas';
import { Refusal } from '@/domain/core/refusal';
import { toLocalDate } from '@/domain/core/time';
import { getEnclosingSpan } from '@/domain/core/timeSpan';
import { getOpenBusiness } from '@/functions/business/getOpenBusiness';
import { defineCallable } from '@/functions/core/callable';
import { createId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import {
  getUnarchivedItem,
  listReservedSpans,
  requirePlannableDate,
  requireValidStart,
  resolveInstructorName,
} from './classChecks';
import { requireFacilityFree } from './facilityOccupancy';

async function requireSeriesQuota(
  work: UnitOfWork,
  businessId: string,
  newCount: number
): Promise<void> {
  if (newCount === 0) return;
  const runningSeries = await work.query(seriesCollection, (query) =>
    query.where('businessId', '==', businessId).where('nextDate', '!=', null)
  );
  if (runningSeries.length + newCount > MAX_RUNNING_SERIES) {
    throw new Refusal('limit_reached', { limit: MAX_RUNNING_SERIES });
  }
}

async function buildValidPlan(
  work: UnitOfWork,
  business: Business,
  newClass: NewClass
): Promise<ClassPlan> {
  requirePlannableDate(business, newClass.date, work.now);
  const activity = await getUnarchivedItem(
    work,
    activityCollection,
    newClass.activityId,
    business.id
  );
  const instructorName = await resolveInstructorName(work, business.id, newClass.instructorId);
  const plan = planClass(
    { ...newClass, id: createId(), instructorName },
    activity,
    business,
    work.now
  );

  if (plan.sessions.length === 0) throw new Refusal('series_empty');
  for (const session of plan.sessions) requireValidStart(business, session.startsAt, work.now);
  await requireSeriesQuota(work, business.id, plan.allSeries.length);
  return plan;
}

export const publishClass = defineCallable(
  publishClassContract,
  ({ requestId, businessId, ...newClass }, context) =>
    runOnce(context, requestId, async (work) => {
      const business = await getOpenBusiness(work, businessId);
      const { sessions, allSeries } = await buildValidPlan(work, business, newClass);

      const { facilityId } = newClass;
      if (facilityId !== null) {
        await getUnarchivedItem(work, facilityCollection, facilityId, businessId);
        const laterSpans = allSeries.flatMap((series) =>
          listReservedSpans(series, business, work.now)
        );
        await requireFacilityFree(work, {
          businessId,
          facilityId,
          spans: [...sessions, ...laterSpans],
        });
      }

      for (const series of allSeries) work.save(seriesCollection, series);
      for (const session of sessions) work.save(sessionCollection, session);
      return {
        sessionCount: sessions.length,
        firstDate: toLocalDate(getEnclosingSpan(sessions).startsAt, business.timeZone),
      };
    })
);
