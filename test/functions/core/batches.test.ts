import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit/math';
import { z } from 'zod';
import { insertDocuments } from '@/dev/fixtures/insertDocuments';
import { processDocuments, processPartitions } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import { setUpBackend } from '@/test/support/setUpBackend';

const ITEM_COUNT = 10;
const PORTS = { jobConcurrency: 4 };

const backend = setUpBackend({ resetHook: beforeAll });
const itemCollection = { name: 'items', schema: z.object({ id: z.string(), parity: z.int() }) };

beforeAll(() => {
  const items = range(ITEM_COUNT).map((index) => ({ id: `item-${index}`, parity: index % 2 }));
  return insertDocuments(backend, itemCollection, items);
});

async function measurePeakConcurrency(processItems) {
  let runningCount = 0;
  let peakCount = 0;

  async function processItem() {
    runningCount += 1;
    peakCount = Math.max(peakCount, runningCount);
    await setImmediate();
    runningCount -= 1;
  }

  await processItems(getCollection(backend.db, itemCollection), processItem);
  return peakCount;
}

function createPartitionedProcessor(partitionField) {
  return (query, processItem) => processPartitions(PORTS, query, partitionField, processItem);
}

test('processDocuments processes one document at a time', async () => {
  expect(await measurePeakConcurrency(processDocuments)).toBe(1);
});

test('each of two partitions processes one document at a time', async () => {
  expect(await measurePeakConcurrency(createPartitionedProcessor('parity'))).toBe(2);
});

test('jobConcurrency bounds the number of running partitions', async () => {
  expect(await measurePeakConcurrency(createPartitionedProcessor('id'))).toBe(4);
});

test('a failed document blocks no other', async () => {
  const processedIds = [];

  const result = processDocuments(getCollection(backend.db, itemCollection), async ({ id }) => {
    if (id === 'item-0') throw new Error('Item failed');
    processedIds.push(id);
  });

  await expect(result).rejects.toThrow('Item failed');
  expect(processedIds).toHaveLength(ITEM_COUNT - 1);
});
