import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { range } from 'es-toolkit/math';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';
import { FirestoreRemote } from '@/api/sync';
import { createAccount } from '@/dev/fixtures/auth';
import { buildActivity, createLogs } from '@/dev/fixtures/train';
import { SyncEngine } from '@/domain/sync/SyncEngine';
import { workoutLogCollection } from '@/domain/train/schemas';
import { createId } from '@/functions/core/documents';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';
import { createStorage } from '@/test/support/simulatedSync';
import { reportError } from '@/utility/crashReports';

jest.mock('@/utility/connectivity', () => ({ isOnline: () => true }));
jest.mock('@/utility/crashReports', () => ({ reportError: jest.fn() }));

const backend = setUpBackend();
const connectAs = setUpRules();
const RUN = buildActivity({ id: 'run' });

let owner;
let remote;

beforeEach(async () => {
  owner = await createAccount(backend);
  remote = new FirestoreRemote(connectAs(owner), owner.userId);
});

function buildChange(updatedAt, overrides = {}) {
  const record = overrides && { ...RUN, ...overrides, userId: owner.userId, updatedAt };
  return { collectionName: 'workoutLogs', id: RUN.id, updatedAt, record };
}

function writeRun(account, overrides = {}) {
  const { id = RUN.id } = overrides;
  const syncFields = {
    userId: account.userId,
    updatedAt: 500,
    deleted: false,
    syncedAt: serverTimestamp(),
  };
  return setDoc(doc(connectAs(account), 'workoutLogs', id), {
    ...RUN,
    ...syncFields,
    ...overrides,
  });
}

function fetchPage(cursor) {
  return new Promise((resolve, reject) => {
    const unsubscribe = remote.watchPage(workoutLogCollection, cursor, {
      onError: reject,
      onData(page) {
        unsubscribe();
        resolve(page);
      },
    });
  });
}

describe('versions', () => {
  beforeEach(() => remote.writeChanges([buildChange(200)]));

  test.each([
    ['a later edit', 201, { name: 'Edited' }],
    ['a later deletion', 201, null],
    ['a retry', 200, {}],
  ])('%s is accepted', async (_, updatedAt, overrides) => {
    const change = buildChange(updatedAt, overrides);

    await remote.writeChanges([change]);

    expect(await remote.fetchLatestChange(workoutLogCollection, RUN.id)).toEqual(change);
  });

  test.each([
    ['an earlier edit', 199, { name: 'Stale' }],
    ['an earlier deletion', 199, null],
    ['another edit with the same time', 200, { name: 'Tied' }],
  ])('%s is refused', (_, updatedAt, overrides) =>
    expectRefusal(remote.writeChanges([buildChange(updatedAt, overrides)]), 'forbidden')
  );

  test('a record cannot be removed without leaving a marker', () =>
    assertFails(deleteDoc(doc(connectAs(owner), 'workoutLogs/run'))));
});

describe('ownership', () => {
  let stranger;

  beforeEach(async () => {
    stranger = await createAccount(backend);
  });

  test('nobody else reads a record', async () => {
    await assertSucceeds(writeRun(owner));

    await assertFails(getDoc(doc(connectAs(stranger), 'workoutLogs/run')));
    await assertFails(getDocs(collection(connectAs(stranger), 'workoutLogs')));
  });

  test("nobody creates a record in another user's name", () =>
    assertFails(writeRun(stranger, { userId: owner.userId })));

  test("nobody takes over another user's record", async () => {
    await writeRun(owner);

    await assertFails(writeRun(stranger, { updatedAt: 501 }));
  });

  test("an ID derived from a user's ID is reserved for that user", async () => {
    const id = `${owner.userId}_import_workout_1`;

    await assertFails(writeRun(stranger, { id }));
    await assertSucceeds(writeRun(owner, { id }));
  });

  test('a deleted account stores nothing again', async () => {
    await backend.db.doc(`users/${owner.userId}`).delete();

    await assertFails(writeRun(owner));
    await expectRefusal(remote.fetchServerTime(), 'forbidden');
  });
});

describe('server time', () => {
  test('a device cannot choose the position of its change', () =>
    assertFails(writeRun(owner, { syncedAt: Timestamp.fromMillis(0) })));

  test('the clock probe returns a time within the request', async () => {
    const requestedAt = Date.now();

    const serverTime = await remote.fetchServerTime();

    expect(serverTime).toBeGreaterThanOrEqual(requestedAt);
    expect(serverTime).toBeLessThanOrEqual(Date.now());
  });
});

describe('pages', () => {
  test('a cursor continues among changes with the same server time', async () => {
    await createLogs(
      backend,
      owner.userId,
      range(205).map(() => ({ ...RUN, id: createId() }))
    );

    const firstPage = await fetchPage(null);
    const secondPage = await fetchPage(firstPage.cursors.at(-1));

    const ids = [...firstPage.changes, ...secondPage.changes].map(({ id }) => id);
    expect([firstPage.isFull, secondPage.isFull]).toEqual([true, false]);
    expect([ids.length, new Set(ids).size]).toEqual([205, 205]);
  });

  test("nothing follows the cursor of a device's own change", async () => {
    await remote.writeChanges([buildChange(200)]);
    const { cursors } = await fetchPage(null);

    expect((await fetchPage(cursors[0])).changes).toEqual([]);
  });

  test('a malformed document is reported and passed over', async () => {
    await writeRun(owner, { sets: ['not a set'] });

    expect(await fetchPage(null)).toMatchObject({ changes: [], cursors: [{ id: RUN.id }] });
    expect(reportError).toHaveBeenCalledWith(expect.anything(), 'parse workoutLogs');
  });
});

test('a log that is too large for Firestore is shown as refused, and blocks no other', async () => {
  const exercise = {
    exerciseId: 'plank',
    name: 'Plank',
    kind: 'timed',
    supersetId: null,
    note: '深'.repeat(5000),
  };
  const oversizedLog = buildActivity({ exercises: range(100).map(() => exercise) });
  const ports = {
    userId: owner.userId,
    collections: [workoutLogCollection],
    storage: createStorage(),
    remote,
    getDeviceTime: Date.now,
    createId,
    reportError,
  };
  let engine;
  const uploadEnded = new Promise((resolve) => {
    engine = new SyncEngine(ports, () => {
      if (engine.listPendingChanges().every(({ refusal }) => refusal)) resolve();
    });
  });
  await engine.saveRecords(workoutLogCollection, [oversizedLog, RUN]);

  engine.setOnline(true);
  await uploadEnded;
  await engine.close();

  expect(engine.listPendingChanges()).toMatchObject([{ refusal: { code: 'invalid_input' } }]);
  expect(await backend.listDocuments(workoutLogCollection)).toMatchObject([RUN]);
});
