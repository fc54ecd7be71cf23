import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, localDateSchema } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

const DAILY_MESSAGE_LIMIT = 30;

/** The document ID is the user ID. */
export const coachQuotaCollection = defineCollection(
  'coachQuotas',
  z.object({ id: idSchema, userId: idSchema, date: localDateSchema, messageCount: z.int() })
);

/**
 * Counts one message on the user's local date `today`, or refuses with `coach_limit_reached`. The
 * stored date never moves back, so switching between time zones does not reset the count.
 */
export async function consumeQuota(work: UnitOfWork, userId: string, today: string): Promise<void> {
  const storedQuota = await work.find(coachQuotaCollection, userId);
  const quota =
    storedQuota && storedQuota.date >= today
      ? storedQuota
      : { id: userId, userId, date: today, messageCount: 0 };

  if (quota.messageCount >= DAILY_MESSAGE_LIMIT) {
    throw new Refusal('coach_limit_reached', { limit: DAILY_MESSAGE_LIMIT });
  }
  work.save(coachQuotaCollection, { ...quota, messageCount: quota.messageCount + 1 });
}
