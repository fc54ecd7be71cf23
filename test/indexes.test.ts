import { differenceBy, uniqBy } from 'es-toolkit/array';
import { getTestConfig } from '@/dev/stack/config';
import { indexes as declaredIndexes } from '@/firestore.indexes.json';
import { getWorkerProjectId } from './support/setUpBackend';

// The emulator enforces no index, but reports those that the server tests and flows needed.
// This test therefore runs last, on the same emulator.

async function fetchNeededIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

test('firestore.indexes.json declares every composite index that a query needed', async () => {
  const projectIds = [getTestConfig().projectId, getWorkerProjectId(1), getWorkerProjectId(2)];
  const reportedIndexes = (await Promise.all(projectIds.map(fetchNeededIndexes))).flat();
  const serializeIndex = (index) => JSON.stringify(index);
  const neededIndexes = uniqBy(
    reportedIndexes.filter(({ fields }) => fields.length > 1),
    serializeIndex
  );

  expect(neededIndexes).not.toEqual([]);
  expect(differenceBy(neededIndexes, declaredIndexes, serializeIndex).map(serializeIndex)).toEqual(
    []
  );
});
