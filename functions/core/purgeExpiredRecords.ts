import { deleteDocuments } from './batches';
import { completedRequestCollection } from './idempotency';
import type { Job } from './job';
import { rateLimitCollection } from './rateLimit';

export const purgeExpiredRecords: Job = {
  name: 'purgeExpiredRecords',
  intervalMinutes: 60,
  async run({ db, clock }) {
    for (const { name } of [completedRequestCollection, rateLimitCollection]) {
      await deleteDocuments(db.collection(name).where('expiresAt', '<=', clock.now()));
    }
  },
};
