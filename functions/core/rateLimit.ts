import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, timestampSchema } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { MINUTE_MS } from '@/domain/core/time';
import { deriveId } from './documents';
import type { UnitOfWork } from './unitOfWork';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export const rateLimitCollection = defineCollection(
  'rateLimits',
  z.object({ id: idSchema, count: z.int(), expiresAt: timestampSchema })
);

/** Counts one use of `limit` by `key` in a fixed window, or refuses with `rate_limited`. */
export async function consumeRateLimit(
  work: UnitOfWork,
  limit: RateLimit,
  key: string
): Promise<void> {
  const id = deriveId(limit.name, key);
  const storedWindow = await work.find(rateLimitCollection, id);
  const window =
    storedWindow && storedWindow.expiresAt > work.now
      ? storedWindow
      : { id, count: 0, expiresAt: work.now + limit.windowMs };

  if (window.count >= limit.maxCount) {
    const minutes = Math.ceil((window.expiresAt - work.now) / MINUTE_MS);
    throw new Refusal('rate_limited', { minutes });
  }
  work.save(rateLimitCollection, { ...window, count: window.count + 1 });
}
