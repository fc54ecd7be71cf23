import { difference, union } from 'es-toolkit/array';
import { setClosedDatesContract } from '@/domain/business/contracts';
import { businessCollection, MAX_CLOSED_DATES } from '@/domain/business/schemas';
import { Refusal } from '@/domain/core/refusal';
import { DAY_MS, listDates, toLocalDate } from '@/domain/core/time';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import { getOpenBusiness } from './getOpenBusiness';

export const setClosedDates = defineCallable(
  setClosedDatesContract,
  ({ businessId, range, isClosed }, context) =>
    runUnitOfWork(context, async (work) => {
      const business = await getOpenBusiness(work, businessId);
      const combineDates = isClosed ? union : difference;
      // Yesterday's closure still applies to an overnight span; older ones only use up the limit.
      const yesterday = toLocalDate(work.now - DAY_MS, business.timeZone);
      const closedDates = combineDates(business.closedDates, listDates(range))
        .filter((date) => date >= yesterday)
        .sort();
      if (closedDates.length > MAX_CLOSED_DATES) {
        throw new Refusal('limit_reached', { limit: MAX_CLOSED_DATES });
      }

      work.update(businessCollection, businessId, { closedDates });
      return null;
    })
);
