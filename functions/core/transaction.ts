import * as logger from 'firebase-functions/logger';
import type { Ports } from './ports';
import { UnitOfWork } from './unitOfWork';

/**
 * Runs `operation` in one transaction, then its after-commit tasks. A failed task does not fail
 * the call: its work must be recorded in the transaction, so that a job can retry it.
 */
export async function runUnitOfWork<Result>(
  ports: Ports,
  operation: (work: UnitOfWork) => Promise<Result>
): Promise<Result> {
  const { result, tasks } = await ports.db.runTransaction(async (transaction) => {
    const work = new UnitOfWork(ports, transaction);
    const operationResult = await operation(work);
    work.flushWrites();
    return { result: operationResult, tasks: work.afterCommitTasks };
  });

  const outcomes = await Promise.allSettled(tasks.map((runTask) => runTask(ports)));
  for (const outcome of outcomes) {
    if (outcome.status === 'rejected') logger.warn('After-commit task failed', outcome.reason);
  }
  return result;
}
