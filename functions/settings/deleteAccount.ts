import { deleteAccountContract } from '@/domain/settings/contracts';
import { processDocuments } from '@/functions/core/batches';
import { defineCallable } from '@/functions/core/callable';
import { getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import { runUnitOfWork } from '@/functions/core/transaction';
import { completeDeletion, pendingDeletionCollection } from './completeDeletion';
import { getTombstoneId, tombstoneCollection } from './deletedAccounts';
import { revokeAccess } from './revokeAccess';

export const deleteAccount = defineCallable(deleteAccountContract, (_, context) =>
  runUnitOfWork(context, async (work) => {
    const { userId, email } = context.caller;
    const tombstoneId = getTombstoneId(userId);
    if (await work.find(tombstoneCollection, tombstoneId)) return null;

    const clientIds = await revokeAccess(work, userId);
    work.save(tombstoneCollection, { id: tombstoneId });
    const deletion = work.save(pendingDeletionCollection, { id: userId, email, clientIds });
    work.runAfterCommit((ports) => completeDeletion(ports, deletion));
    return null;
  })
);

export const resumeAccountDeletions: Job = {
  name: 'resumeAccountDeletions',
  intervalMinutes: 5,
  run: (ports) =>
    processDocuments(getCollection(ports.db, pendingDeletionCollection), (deletion) =>
      completeDeletion(ports, deletion)
    ),
};
