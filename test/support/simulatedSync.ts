import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { Refusal } from '@/domain/core/refusal';
import { isCursorAfter } from '@/domain/sync/changes';
import { SyncEngine } from '@/domain/sync/SyncEngine';
import { workoutLogCollection } from '@/domain/train/schemas';

// Runs the real engine against storage and a server in memory. Tests must use Jest's fake timers.

export function advanceTime(durationMs = 1) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Sizes are in characters. Every write and deletion fails once `remainingOperationCount` is 0. */
export function createStorage({ maxValueLength = Infinity, maxTotalLength = Infinity } = {}) {
  const values = new Map();

  function consumeOperation() {
    if (storage.remainingOperationCount === 0) throw new Error('Storage is unavailable');
    storage.remainingOperationCount -= 1;
  }

  const storage = {
    values,
    remainingOperationCount: Infinity,
    getTotalLength: () => [...values].flat().reduce((total, text) => total + text.length, 0),
    listKeys: async () => [...values.keys()].sort(),
    readValue: async (key) => values.get(key) ?? null,
    async writeValue(key, value) {
      consumeOperation();
      if (value.length > Math.min(maxValueLength, maxTotalLength - storage.getTotalLength())) {
        throw new Error('Storage is full');
      }
      values.set(key, value);
    },
    async deleteValues(keys) {
      consumeOperation();
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}

/** Behaves as test/rules/sync.test.ts shows Firestore to behave, for one collection. */
export function createServer({ pageSize = 200 } = {}) {
  const documents = new Map();
  const listeners = new Set();

  function isAccepted(change) {
    const storedChange = documents.get(change.id)?.change;
    if (server.refusedIds.has(change.id)) return false;
    return (
      !storedChange || change.updatedAt > storedChange.updatedAt || isEqual(change, storedChange)
    );
  }

  const server = {
    refusedIds: new Set(),
    deliveredIds: new Set(),
    listRecords: () => [...documents.values()].flatMap(({ change }) => change.record ?? []),
    findChange: (id) => documents.get(id)?.change ?? null,
    /** Returns whether the changes were accepted. */
    commitChanges(changes, syncedAt = Date.now()) {
      if (!changes.every(isAccepted)) return false;
      for (const change of changes) documents.set(change.id, { id: change.id, syncedAt, change });
      listeners.forEach((deliverPage) => deliverPage());
      return true;
    },
    watchPage(cursor, observer) {
      function deliverPage() {
        const page = sortBy([...documents.values()], ['syncedAt', 'id'])
          .filter((document) => isCursorAfter(document, cursor))
          .slice(0, pageSize);
        for (const { id } of page) server.deliveredIds.add(id);
        observer.onData({
          changes: page.map(({ change }) => change),
          cursors: page.map(({ syncedAt, id }) => ({ syncedAt, id })),
          isFull: page.length === pageSize,
        });
      }
      listeners.add(deliverPage);
      void Promise.resolve().then(() => listeners.has(deliverPage) && deliverPage());
      return () => listeners.delete(deliverPage);
    },
  };
  return server;
}

function connectToServer(server, faults) {
  return {
    async writeChanges(changes) {
      const fault = faults.shift();
      if (fault === 'lostReply') server.commitChanges(changes);
      if (fault === 'lateRequest') setTimeout(() => server.commitChanges(changes), 45_000);
      if (fault) throw new Refusal('timeout');
      if (!server.commitChanges(changes)) throw new Refusal('forbidden');
    },
    fetchLatestChange: async (_collection, id) => server.findChange(id),
    watchPage: (_collection, cursor, observer) => server.watchPage(cursor, observer),
    fetchServerTime: async () => Date.now(),
  };
}

/**
 * Starts an online device. Each of `device.faults` fails one upload: `lostRequest`, `lostReply` or
 * `lateRequest`. Two devices with the same `storage` are two tabs of one browser.
 */
export async function startDevice(
  server,
  { storage = createStorage(), clockSkewMs = 0, createId = randomUUID } = {}
) {
  const faults = [];
  const ports = {
    userId: 'user',
    collections: [workoutLogCollection],
    storage,
    remote: connectToServer(server, faults),
    getDeviceTime: () => Date.now() + clockSkewMs,
    createId,
    reportError: jest.fn(),
  };

  const device = {
    engine: null,
    storage,
    faults,
    ports,
    listLogs: () => device.engine.listRecords(workoutLogCollection),
    async saveLogs(logs) {
      await device.engine.saveRecords(workoutLogCollection, logs);
      await advanceTime();
    },
    async deleteLog(id) {
      await device.engine.deleteRecords(workoutLogCollection, [id]);
      await advanceTime();
    },
    async setOnline(isOnline) {
      device.engine.setOnline(isOnline);
      await advanceTime();
    },
    /** The device is offline after a restart. */
    async restart() {
      await device.engine?.close();
      device.engine = new SyncEngine(ports, () => {});
      await device.engine.loadRecords();
    },
  };
  await device.restart();
  await device.setOnline(true);
  return device;
}
