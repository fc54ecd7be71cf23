import { setImmediate } from 'node:timers/promises';

interface QueuedRequest<Request, Result> {
  request: Request;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Returns one outcome for each request, in the same order. */
type BatchProcessor<Context, Request, Result> = (
  context: Context,
  requests: Request[]
) => Promise<PromiseSettledResult<Result>[]>;

/**
 * Returns a function that submits a request. One batch runs at a time for each key, and requests
 * that arrive meanwhile form the next. A queue uses the `context` of the request that opened it.
 */
export function createBatcher<Context, Request, Result>(
  maxBatchSize: number,
  processBatch: BatchProcessor<Context, Request, Result>
): (context: Context, key: string, request: Request) => Promise<Result> {
  type Queue = QueuedRequest<Request, Result>[];
  const queues = new Map<string, Queue>();

  async function settleBatch(context: Context, batch: Queue): Promise<void> {
    try {
      const requests = batch.map(({ request }) => request);
      const outcomes = await processBatch(context, requests);
      outcomes.forEach((outcome, index) => {
        if (outcome.status === 'fulfilled') batch[index]?.resolve(outcome.value);
        else batch[index]?.reject(outcome.reason);
      });
    } catch (error) {
      batch.forEach(({ reject }) => reject(error));
    }
  }

  async function drainQueue(context: Context, key: string, queue: Queue): Promise<void> {
    queues.set(key, queue);
    await setImmediate();
    while (queue.length > 0) await settleBatch(context, queue.splice(0, maxBatchSize));
    queues.delete(key);
  }

  return (context, key, request) =>
    new Promise((resolve, reject) => {
      const queuedRequest = { request, resolve, reject };
      const queue = queues.get(key);
      if (queue) queue.push(queuedRequest);
      else void drainQueue(context, key, [queuedRequest]);
    });
}
