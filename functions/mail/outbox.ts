import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, timestampSchema } from '@/domain/core/fields';
import { MINUTE_MS } from '@/domain/core/time';
import { processPartitions } from '@/functions/core/batches';
import { createId, getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { renderNoticeMail } from '@/functions/notices/noticeMail';

/** The delay doubles from two minutes, so the last attempt is about three days after the first. */
const MAX_ATTEMPTS = 12;

const contentSchema = z.union([
  // The text may name its sender, whose account deletion finds it by `senderId`.
  z.object({ senderId: idSchema, to: z.string(), subject: z.string(), text: z.string() }),
  z.object({ noticeId: idSchema }),
]);
type MailContent = z.infer<typeof contentSchema>;

export const outboxCollection = defineCollection(
  'mailOutbox',
  z.object({
    id: idSchema,
    content: contentSchema,
    attemptCount: z.int(),
    nextAttemptAt: timestampSchema,
  })
);

/** Postpones the next attempt before sending, so that concurrent workers do not both send. */
function claimMail(ports: Ports, id: string): Promise<MailContent | null> {
  return runUnitOfWork(ports, async (work) => {
    const entry = await work.find(outboxCollection, id);
    if (!entry || entry.nextAttemptAt > work.now) return null;

    const attemptCount = entry.attemptCount + 1;
    if (attemptCount === MAX_ATTEMPTS) {
      work.delete(outboxCollection, id);
    } else {
      const nextAttemptAt = work.now + 2 ** attemptCount * MINUTE_MS;
      work.update(outboxCollection, id, { attemptCount, nextAttemptAt });
    }
    return entry.content;
  });
}

async function deliverMail(ports: Ports, id: string): Promise<void> {
  const content = await claimMail(ports, id);
  if (!content) return;
  const mail =
    'noticeId' in content
      ? await renderNoticeMail(ports, content.noticeId)
      : omit(content, ['senderId']);
  if (mail) await ports.mailer.sendMail(mail);
  await getCollection(ports.db, outboxCollection).doc(id).delete();
}

/** Stores a mail with the change that causes it, and sends it once that change is committed. */
export function queueMail(work: UnitOfWork, content: MailContent): void {
  const id = createId();
  work.save(outboxCollection, { id, content, attemptCount: 0, nextAttemptAt: work.now });
  work.runAfterCommit((ports) => deliverMail(ports, id));
}

export const retryQueuedMail: Job = {
  name: 'retryQueuedMail',
  intervalMinutes: 5,
  run(ports) {
    const outbox = getCollection(ports.db, outboxCollection);
    const dueEntries = outbox.where('nextAttemptAt', '<=', ports.clock.now());
    return processPartitions(ports, dueEntries, 'id', (entry) => deliverMail(ports, entry.id));
  },
};
