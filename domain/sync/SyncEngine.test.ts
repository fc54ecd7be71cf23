import { buildActivity } from '@/dev/fixtures/train';
import { Refusal } from '@/domain/core/refusal';
import { HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import { workoutLogCollection } from '@/domain/train/schemas';
import { advanceTime, createServer, startDevice } from '@/test/support/simulatedSync';

jest.useFakeTimers();

const RUN = buildActivity({ id: 'run', name: 'Run' });
const RIDE = buildActivity({ id: 'ride', name: 'Ride' });

let server;
let phone;

beforeEach(async () => {
  jest.clearAllTimers();
  server = createServer({ pageSize: 4 });
  phone = await startDevice(server);
});

describe('uploading', () => {
  describe('a log that was saved offline before a restart', () => {
    beforeEach(async () => {
      await phone.setOnline(false);
      await phone.saveLogs([RUN]);
      await phone.restart();
    });

    test('is only on the device', () => {
      expect(phone.listLogs()).toMatchObject([RUN]);
      expect(server.listRecords()).toEqual([]);
    });

    test('is uploaded on reconnect', async () => {
      await phone.setOnline(true);

      expect(server.listRecords()).toMatchObject([RUN]);
      expect(phone.engine.listPendingChanges()).toEqual([]);
    });
  });

  test('a double tap, a lost reply and a replay store one log', async () => {
    phone.ports.remote.watchPage = () => () => {};
    await phone.setOnline(true);
    phone.faults.push('lostReply', 'lostReply');
    await Promise.all([phone.saveLogs([RUN]), phone.saveLogs([RUN])]);
    await phone.restart();
    expect(phone.engine.listPendingChanges()).toHaveLength(1);

    await phone.setOnline(true);

    expect(server.listRecords()).toMatchObject([RUN]);
    expect(phone.engine.listPendingChanges()).toEqual([]);
  });

  test('a failed upload is retried without a change of connectivity', async () => {
    phone.faults.push('lostRequest', 'lostRequest');
    await phone.saveLogs([RUN]);
    expect(phone.engine.hasUploadFailed()).toBe(true);

    await advanceTime(MINUTE_MS);

    expect(server.listRecords()).toMatchObject([RUN]);
    expect(phone.engine.hasUploadFailed()).toBe(false);
  });

  test('a failure to read the server clock does not hold back the queue', async () => {
    await advanceTime(12 * HOUR_MS);
    phone.ports.remote.fetchServerTime = () => Promise.reject(new Refusal('timeout'));

    await phone.saveLogs([RUN]);

    expect(server.listRecords()).toMatchObject([RUN]);
  });

  test('a confirmation keeps the same array of records', async () => {
    await phone.setOnline(false);
    await phone.saveLogs([RUN]);
    const queuedLogs = phone.listLogs();

    await phone.setOnline(true);

    expect(phone.listLogs()).toBe(queuedLogs);
  });

  test('an invalid draft saves none of the drafts', async () => {
    await expect(phone.saveLogs([RUN, { ...RIDE, kcal: -1 }])).rejects.toThrow();

    expect(phone.listLogs()).toEqual([]);
  });
});

describe('a refused change', () => {
  beforeEach(async () => {
    await phone.saveLogs([RUN]);
    server.refusedIds.add(RUN.id);
    await phone.saveLogs([{ ...RUN, name: 'Edited' }, RIDE]);
  });

  test('is shown', () => {
    expect(phone.engine.listPendingChanges()).toMatchObject([
      { change: { id: RUN.id }, refusal: { code: 'forbidden' } },
    ]);
  });

  test('blocks no other change', () => {
    expect(server.listRecords()).toMatchObject([RUN, RIDE]);
  });

  test('can be retried', async () => {
    server.refusedIds.clear();

    await phone.engine.retryPendingChanges();

    expect(server.findChange(RUN.id).record.name).toBe('Edited');
  });

  test("can be discarded permanently, which restores the server's version", async () => {
    await phone.engine.discardChange(phone.engine.listPendingChanges()[0].change);
    await phone.restart();

    expect(phone.engine.findRecord(workoutLogCollection, RUN.id)).toMatchObject(RUN);
    expect(phone.engine.listPendingChanges()).toEqual([]);
  });
});

describe('two devices', () => {
  test('a log deleted while the other device is offline is gone on both', async () => {
    await phone.saveLogs([RUN]);
    const tablet = await startDevice(server);
    await tablet.setOnline(false);
    await phone.deleteLog(RUN.id);
    expect(tablet.listLogs()).toHaveLength(1);

    await tablet.setOnline(true);

    expect([phone.listLogs(), tablet.listLogs()]).toEqual([[], []]);
  });

  test('saving a deleted log restores it on both', async () => {
    const tablet = await startDevice(server);
    await phone.saveLogs([RUN]);
    await phone.deleteLog(RUN.id);

    await phone.saveLogs([RUN]);

    expect(tablet.listLogs()).toMatchObject([RUN]);
  });

  test('the later edit wins over an earlier one from a fast clock that arrives last', async () => {
    const tablet = await startDevice(server, { clockSkewMs: 5 * HOUR_MS });
    await tablet.setOnline(false);
    await tablet.saveLogs([{ ...RUN, name: 'Earlier' }]);
    await phone.saveLogs([{ ...RUN, name: 'Later' }]);

    await tablet.setOnline(true);

    expect(tablet.listLogs()).toMatchObject([{ name: 'Later' }]);
    expect(tablet.engine.listPendingChanges()).toEqual([]);
  });
});

describe('downloading', () => {
  const LOGS = Array.from({ length: 10 }, () => buildActivity());

  test('a new device fetches every page, also when the changes share a server time', async () => {
    await phone.saveLogs(LOGS);

    const tablet = await startDevice(server);

    expect(tablet.listLogs()).toHaveLength(10);
  });

  test('a restarted device fetches only what changed', async () => {
    await phone.saveLogs(LOGS);
    await advanceTime(MINUTE_MS);
    const tablet = await startDevice(server);
    await tablet.restart();
    await phone.saveLogs([RUN]);
    server.deliveredIds.clear();

    await tablet.setOnline(true);

    expect([...server.deliveredIds]).toEqual([RUN.id]);
  });

  test('a change that commits after one with a later server time is not skipped', async () => {
    await phone.saveLogs([RUN]);
    await phone.restart();
    const record = { ...RIDE, userId: 'user', updatedAt: Date.now() };
    const change = { collectionName: 'workoutLogs', id: RIDE.id, updatedAt: Date.now(), record };
    server.commitChanges([change], Date.now() - 5000);

    await phone.setOnline(true);

    expect(phone.listLogs()).toHaveLength(2);
  });

  test('loading ends when the server never answers', async () => {
    phone.ports.remote.watchPage = () => () => {};
    await phone.restart();
    await phone.setOnline(true);
    expect(phone.engine.getDownloader(workoutLogCollection).isLoading).toBe(true);

    await advanceTime(10_000);

    expect(phone.engine.getDownloader(workoutLogCollection).isLoading).toBe(false);
    expect(phone.engine.hasDownloadFailed()).toBe(true);
  });
});
