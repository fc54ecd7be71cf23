import { userCollection } from '@/domain/auth/schemas';
import { seriesCollection, sessionCollection } from '@/domain/catalogue/schemas';
import { HOUR_MS } from '@/domain/core/time';
import { refreshStaffNameContract } from '@/domain/settings/contracts';
import { staffCollection } from '@/domain/staff/schemas';
import { updateDocuments } from '@/functions/core/batches';
import { defineCallable } from '@/functions/core/callable';
import { getCollection } from '@/functions/core/documents';
import { consumeRateLimit } from '@/functions/core/rateLimit';
import { runUnitOfWork } from '@/functions/core/transaction';

/** One call may rewrite thousands of sessions. */
const RENAME_LIMIT = { name: 'refreshStaffName', maxCount: 5, windowMs: HOUR_MS };

export const refreshStaffName = defineCallable(refreshStaffNameContract, async (_, context) => {
  const { db } = context;
  const { userId } = context.caller;
  const { displayName } = await runUnitOfWork(context, async (work) => {
    await consumeRateLimit(work, RENAME_LIMIT, userId);
    return work.get(userCollection, userId);
  });

  // In this order, so that a session created meanwhile copies the new name or is still updated.
  const staffRecords = getCollection(db, staffCollection).where('userId', '==', userId);
  await updateDocuments(staffRecords, { displayName });
  const series = getCollection(db, seriesCollection).where('instructorId', '==', userId);
  await updateDocuments(series, { instructorName: displayName });
  const sessions = getCollection(db, sessionCollection).where('instructorId', '==', userId);
  await updateDocuments(sessions, { instructorName: displayName });
  return null;
});
