import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { buildRules } from '@/scripts/buildRules';
import { getWorkerProjectId } from './setUpBackend';

/** Returns a function that opens the database of `setUpBackend` as a device of `account`. */
export function setUpRules() {
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: getWorkerProjectId(),
      firestore: { rules: buildRules() },
    });
  });

  afterAll(() => environment.cleanup());

  return function connectAs(account) {
    if (account === null) return environment.unauthenticatedContext().firestore();
    const claims = { email: account.email, email_verified: true, ...account.claims };
    return environment.authenticatedContext(account.userId, claims).firestore();
  };
}
