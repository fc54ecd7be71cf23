import { readdirSync, readFileSync } from 'node:fs';
import { mapValues, pick } from 'es-toolkit/object';
import { resolveFromRoot } from '@/scripts/paths';
import { CALLER_KINDS, createCallers } from '@/test/support/createCallers';
import { setUpBackend } from '@/test/support/setUpBackend';
import { readRules, setUpRules } from '@/test/support/setUpRules';
import { createDevice } from './createDevice';
import { createDocuments } from './createDocuments';
import { COLLECTION_POLICY } from './policy';

const backend = setUpBackend({ resetHook: beforeAll });
setUpRules();
let devicesByKind;

beforeAll(async () => {
  const fixture = await createCallers(backend);
  await createDocuments(backend, fixture);
  devicesByKind = mapValues(fixture.callers, createDevice);
});

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

function listDefinedCollections(directory) {
  return readdirSync(resolveFromRoot(directory), { recursive: true })
    .filter((filePath) => filePath.endsWith('.ts') && !filePath.includes('node_modules'))
    .map((filePath) => readFileSync(resolveFromRoot(directory, filePath), 'utf8'))
    .flatMap((source) => listCaptures(source, /defineCollection(?:<\w+>)?\(\s*'?([\w.]+)/g));
}

async function getSnapshot(collectionName, equalityFilters) {
  let query = backend.db.collection(collectionName).limit(1);
  for (const [field, value] of Object.entries(equalityFilters)) {
    query = query.where(field, '==', value);
  }
  const [snapshot] = (await query.get()).docs;
  if (!snapshot) throw new Error(`createDocuments created no match in ${collectionName}`);
  return snapshot;
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Sends a request as every caller. The expected callers go last, since they may change the data. */
async function expectAllowedOnlyFor(expectedKinds, sendRequest) {
  const otherKinds = CALLER_KINDS.filter((kind) => !expectedKinds.includes(kind));
  const allowedKinds = [];
  for (const kinds of [otherKinds, expectedKinds]) {
    const results = await Promise.all(
      kinds.map((kind) => isAllowed(sendRequest(devicesByKind[kind])))
    );
    allowedKinds.push(...kinds.filter((_, index) => results[index]));
  }
  expect(allowedKinds).toEqual(expectedKinds);
}

test('the policy has a row for every collection in the code and in the rules', () => {
  const collectionNames = [
    ...listDefinedCollections('domain'),
    ...listDefinedCollections('functions'),
    ...listCaptures(readRules(), /match \/(?!databases\/)([^/\s]+)/g),
  ];

  expect(new Set(COLLECTION_POLICY.map((row) => row.collection))).toEqual(new Set(collectionNames));
});

describe.each(COLLECTION_POLICY.map((row) => [row.collection, row.where ?? {}, row]))(
  '%s %j',
  (collectionName, where, row) => {
    let snapshot, path;

    beforeAll(async () => {
      snapshot = await getSnapshot(collectionName, where);
      path = snapshot.ref.path;
    });

    test('get', () => expectAllowedOnlyFor(row.get ?? [], (device) => device.getDocument(path)));

    for (const [fields, expectedKinds] of Object.entries(row.listBy ?? {})) {
      test(`list by ${fields}`, () => {
        const filters = pick(snapshot.data(), fields.split(', '));

        return expectAllowedOnlyFor(expectedKinds, (device) =>
          device.listDocuments(collectionName, filters)
        );
      });
    }

    test('list without a filter', () =>
      expectAllowedOnlyFor(row.listAll ?? [], (device) =>
        device.listDocuments(collectionName, {})
      ));

    describe('write:', () => {
      afterEach(() => snapshot.ref.set(snapshot.data()));

      test('create', async () => {
        await snapshot.ref.delete();

        await expectAllowedOnlyFor(row.create ?? [], (device) =>
          device.setDocument(path, snapshot.data())
        );
      });

      test('update', () => {
        const data = { ...snapshot.data(), ...row.changes };

        return expectAllowedOnlyFor(row.update ?? [], (device) =>
          device.updateDocument(path, data)
        );
      });

      test('delete', () =>
        expectAllowedOnlyFor(row.delete ?? [], (device) => device.deleteDocument(path)));
    });
  }
);
