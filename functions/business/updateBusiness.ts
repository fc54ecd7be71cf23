import { updateBusinessContract } from '@/domain/business/contracts';
import { businessCollection } from '@/domain/business/schemas';
import { isActiveSession } from '@/domain/catalogue/sessions';
import { Refusal } from '@/domain/core/refusal';
import { listUpcomingSessions } from '@/functions/catalogue/listUpcomingSessions';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import { buildEditableFields } from './businessFields';
import { getOpenBusiness } from './getOpenBusiness';
import { scheduleBusinessSync } from './syncBusinessRecords';

export const updateBusiness = defineCallable(
  updateBusinessContract,
  ({ businessId, ...details }, context) =>
    runUnitOfWork(context, async (work) => {
      const business = await getOpenBusiness(work, businessId);
      const hasNewTimeZone = details.timeZone !== business.timeZone;
      if (hasNewTimeZone) {
        // A new zone would change the wall-clock time of every published session.
        const sessions = await listUpcomingSessions(work, 'businessId', businessId);
        if (sessions.some(isActiveSession)) throw new Refusal('time_zone_in_use');
      }

      work.update(businessCollection, businessId, buildEditableFields(details));
      if (hasNewTimeZone || details.name !== business.name) scheduleBusinessSync(work, businessId);
      return null;
    })
);
