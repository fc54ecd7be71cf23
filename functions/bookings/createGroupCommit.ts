import { z } from 'zod';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { createBatcher } from './createBatcher';

const MAX_BATCH_SIZE = 250;

const grpcErrorSchema = z.object({ code: z.number() });

interface GroupCommitOptions<Request, Result> {
  applyRequest(work: UnitOfWork, request: Request): Promise<Result>;
  /** Counts how many requests like `request` can succeed. Their reads are loaded in parallel. */
  getRemainingCapacity(work: UnitOfWork, request: Request): Promise<number>;
}

/** Confines a failure to its own request. A database error still aborts the whole transaction. */
async function settleRequest<T>(result: Promise<T>): Promise<PromiseSettledResult<T>> {
  try {
    return { status: 'fulfilled', value: await result };
  } catch (error) {
    if (grpcErrorSchema.safeParse(error).success) throw error;
    return { status: 'rejected', reason: error };
  }
}

/**
 * Returns a function that submits a request. Waiting requests with the same key would contend for
 * one document, so they share a transaction: in order of arrival, each behind its own savepoint.
 */
export function createGroupCommit<Request, Result>({
  applyRequest,
  getRemainingCapacity,
}: GroupCommitOptions<Request, Result>): (
  ports: Ports,
  key: string,
  request: Request
) => Promise<Result> {
  async function preloadReads(work: UnitOfWork, requests: Request[]): Promise<void> {
    const [firstRequest] = requests;
    if (firstRequest === undefined || requests.length === 1) return;
    const dryRuns = requests
      .slice(0, await getRemainingCapacity(work, firstRequest))
      .map((request) => work.dryRun((nestedWork) => applyRequest(nestedWork, request)));
    await Promise.all(dryRuns.map(settleRequest));
  }

  return createBatcher(MAX_BATCH_SIZE, (ports: Ports, requests: Request[]) =>
    runUnitOfWork(ports, async (work) => {
      await preloadReads(work, requests);
      const outcomes: PromiseSettledResult<Result>[] = [];
      for (const request of requests) {
        const result = work.runNested((nestedWork) => applyRequest(nestedWork, request));
        outcomes.push(await settleRequest(result));
      }
      return outcomes;
    })
  );
}
