import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, timestampSchema } from '@/domain/core/fields';
import { DAY_MS } from '@/domain/core/time';
import type { CallerContext } from './context';
import { deriveId } from './documents';
import { runUnitOfWork } from './transaction';
import type { UnitOfWork } from './unitOfWork';

const RETENTION_MS = 7 * DAY_MS;

export const completedRequestCollection = defineCollection(
  'completedRequests',
  z.object({ id: idSchema, result: z.unknown(), expiresAt: timestampSchema })
);

/**
 * Like `runUnitOfWork`, for a change that is not idempotent by itself. A repeated `requestId`
 * returns the stored result, which therefore must not contain personal data.
 */
export function runOnce<Result>(
  context: CallerContext,
  requestId: string,
  operation: (work: UnitOfWork) => Promise<Result>
): Promise<Result> {
  const id = deriveId(context.functionName, context.caller.userId, requestId);
  return runUnitOfWork(context, async (work) => {
    const completedRequest = await work.find(completedRequestCollection, id);
    if (completedRequest) return completedRequest.result as Result;

    const result = await operation(work);
    work.save(completedRequestCollection, {
      id,
      result: result ?? null,
      expiresAt: work.now + RETENTION_MS,
    });
    return result;
  });
}
