import fc from 'fast-check';
import { buildActivity } from '@/dev/fixtures/train';
import { DAY_MS, MINUTE_MS } from '@/domain/core/time';
import { deriveId } from '@/functions/core/documents';
import { advanceTime, createServer, startDevice } from '@/test/support/simulatedSync';

jest.useFakeTimers({ now: Date.parse('2027-03-01T08:00:00Z') });

const RUN = buildActivity();
const logId = fc.constantFrom(...'abcdefghijklmn');
const clockSkew = fc.integer({ min: -DAY_MS, max: DAY_MS });

function defineOperation(type, weight, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), deviceIndex: fc.nat(2), ...fields }),
  };
}

const operation = fc.oneof(
  defineOperation('save', 8, { id: logId }),
  defineOperation('delete', 4, { id: logId }),
  defineOperation('setOnline', 3, { isOnline: fc.boolean() }),
  defineOperation('restart', 1),
  defineOperation('readOtherTab', 1),
  defineOperation('failUpload', 2, {
    fault: fc.constantFrom('lostRequest', 'lostReply', 'lateRequest'),
  }),
  defineOperation('crashDuringSave', 1, {
    id: logId,
    operationCount: fc.integer({ min: 1, max: 4 }),
  }),
  defineOperation('wait', 2, { durationMs: fc.nat(MINUTE_MS) })
);

/** Runs one operation. `expectedNames` follows the last edit of each log in real time. */
async function runOperation(device, { type, id, ...options }, name, expectedNames) {
  if (type === 'crashDuringSave') device.storage.remainingOperationCount = options.operationCount;
  if (type === 'save' || type === 'crashDuringSave') {
    await device.saveLogs([{ ...RUN, id, name }]);
    expectedNames.set(id, name);
  }
  if (type === 'restart' || type === 'crashDuringSave') {
    device.storage.remainingOperationCount = Infinity;
    await device.restart();
  }
  if (type === 'delete' && device.listLogs().some((log) => log.id === id)) {
    await device.deleteLog(id);
    expectedNames.delete(id);
  }
  if (type === 'setOnline') await device.setOnline(options.isOnline);
  if (type === 'readOtherTab') await device.engine.loadRecords();
  if (type === 'failUpload') device.faults.push(options.fault);
  if (type === 'wait') await advanceTime(options.durationMs);
}

async function startDevices(server, [phoneSkewMs, browserSkewMs]) {
  let keyCount = 0;
  const createId = () => deriveId(keyCount++);
  const phone = await startDevice(server, { createId, clockSkewMs: phoneSkewMs });
  const firstTab = await startDevice(server, { createId, clockSkewMs: browserSkewMs });
  const { storage } = firstTab;
  const secondTab = await startDevice(server, { createId, clockSkewMs: browserSkewMs, storage });
  return [phone, firstTab, secondTab];
}

function listNames(logs) {
  return logs.map(({ id, name }) => [id, name]).sort();
}

test('no order of edits, restarts and lost replies on a phone and two tabs loses or doubles a record', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operation, { maxLength: 80, size: 'max' }),
      fc.tuple(clockSkew, clockSkew),
      async (operations, clockSkews) => {
        jest.clearAllTimers();
        const server = createServer({ pageSize: 3 });
        const devices = await startDevices(server, clockSkews);
        const expectedNames = new Map();

        for (const [index, step] of operations.entries()) {
          await runOperation(devices[step.deviceIndex], step, `Edit ${index}`, expectedNames);
        }
        for (const device of devices) await device.setOnline(true);
        await advanceTime(30 * MINUTE_MS);

        const expectedLogs = [...expectedNames].sort();
        expect(listNames(server.listRecords())).toEqual(expectedLogs);
        for (const device of devices) {
          expect(listNames(device.listLogs())).toEqual(expectedLogs);
          await device.restart();
          expect(listNames(device.listLogs())).toEqual(expectedLogs);
          expect(device.engine.listPendingChanges()).toEqual([]);
        }
      }
    ),
    { seed: 20270301, numRuns: 100 }
  );
});
