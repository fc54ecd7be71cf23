import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { resolveFromRoot } from '@/scripts/paths';
import { getWorkerProjectId } from './setUpBackend';

export function readRules() {
  return readFileSync(resolveFromRoot('firestore.rules'), 'utf8');
}

/** Returns a function that opens the database of `setUpBackend` as a device of `account`. */
export function setUpRules() {
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: getWorkerProjectId(),
      firestore: { rules: readRules() },
    });
  });

  afterAll(() => environment.cleanup());

  return function connectAs(account) {
    if (account === null) return environment.unauthenticatedContext().firestore();
    const claims = { email: account.email, email_verified: true, ...account.claims };
    return environment.authenticatedContext(account.userId, claims).firestore();
  };
}
