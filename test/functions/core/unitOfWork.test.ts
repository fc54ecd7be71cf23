import { z } from 'zod';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { runOnce } from '@/functions/core/idempotency';
import { consumeRateLimit } from '@/functions/core/rateLimit';
import { runUnitOfWork } from '@/functions/core/transaction';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
const counters = { name: 'counters', schema: z.object({ id: z.string(), count: z.int() }) };

test('a read after a write returns the pending version', async () => {
  const counter = await runUnitOfWork(backend, async (work) => {
    work.save(counters, { id: 'a', count: 1 });
    work.update(counters, 'a', { count: 2 });
    await work.find(counters, 'b');
    return work.get(counters, 'a');
  });

  expect(counter.count).toBe(2);
});

test('findWhere matches pending documents instead of their stored versions', async () => {
  await insertDocument(backend, counters, { id: 'stored', count: 1 });

  const matches = await runUnitOfWork(backend, async (work) => {
    work.save(counters, { id: 'stored', count: 2 });
    work.save(counters, { id: 'new', count: 1 });
    return work.findWhere(counters, { count: 1 });
  });

  expect(matches).toEqual([{ id: 'new', count: 1 }]);
});

test('a failed operation writes nothing and runs no after-commit task', async () => {
  const task = jest.fn();

  const result = runUnitOfWork(backend, async (work) => {
    work.save(counters, { id: 'a', count: 1 });
    work.runAfterCommit(task);
    throw new Error('Operation failed');
  });

  await expect(result).rejects.toThrow('Operation failed');
  expect(await backend.listDocuments(counters)).toEqual([]);
  expect(task).not.toHaveBeenCalled();
});

test('only a nested operation that succeeds keeps its writes', async () => {
  await runUnitOfWork(backend, async (work) => {
    await work.runNested(async (nestedWork) => nestedWork.save(counters, { id: 'a', count: 1 }));
    const failure = work.runNested(async (nestedWork) => {
      nestedWork.update(counters, 'a', { count: 2 });
      nestedWork.increment(counters, { id: 'b' }, { count: 1 });
      throw new Error('Operation failed');
    });
    await expect(failure).rejects.toThrow('Operation failed');
  });

  expect(await backend.listDocuments(counters)).toEqual([{ id: 'a', count: 1 }]);
});

test('a dry run writes nothing', async () => {
  await runUnitOfWork(backend, (work) =>
    work.dryRun(async (nestedWork) => nestedWork.save(counters, { id: 'a', count: 1 }))
  );

  expect(await backend.listDocuments(counters)).toEqual([]);
});

test('runOnce applies a repeated requestId once', async () => {
  const context = { ...backend, functionName: 'increment', caller: { userId: 'user' } };
  const incrementCounter = async (work) => work.increment(counters, { id: 'a' }, { count: 1 });

  await runOnce(context, 'request', incrementCounter);
  await runOnce(context, 'request', incrementCounter);

  expect(await backend.findDocument(counters, 'a')).toEqual({ id: 'a', count: 1 });
});

test('a rate limit refuses until its window has passed', async () => {
  const limit = { name: 'example', maxCount: 1, windowMs: 1000 };
  const consumeLimit = () => runUnitOfWork(backend, (work) => consumeRateLimit(work, limit, 'key'));
  await consumeLimit();

  await expectRefusal(consumeLimit(), 'rate_limited');
  backend.clock.advanceBy(1000);
  await expect(consumeLimit()).resolves.toBeUndefined();
});
