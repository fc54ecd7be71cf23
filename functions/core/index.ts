import { deleteDocuments } from './batches';
import { completedRequestCollection } from './idempotency';
import type { Job } from './job';
import { rateLimitCollection } from './rateLimit';
import type { SubjectFunctions } from './subject';

export const purgeExpiredRecords: Job = {
  name: 'purgeExpiredRecords',
  intervalMinutes: 60,
  async run({ db, clock }) {
    for (const { name } of [completedRequestCollection, rateLimitCollection]) {
      await deleteDocuments(db.collection(name).where('expiresAt', '<=', clock.now()));
    }
  },
};

export const coreFunctions: SubjectFunctions = { callables: [], jobs: [purgeExpiredRecords] };
