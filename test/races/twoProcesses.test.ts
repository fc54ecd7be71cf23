import { fork } from 'node:child_process';
import { once } from 'node:events';
import { countBy } from 'es-toolkit/array';
import { createAccounts } from '@/dev/fixtures/auth';
import { createClubWithSession } from '@/test/support/bookings';
import { expectConsistentSession } from '@/test/support/invariants';
import { getWorkerProjectId, setUpBackend, START_TIME } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let servers;

function forkServer() {
  return fork(require.resolve('./bookingServerProcess'), [getWorkerProjectId()], {
    execArgv: ['--import', 'tsx'],
    env: process.env,
  });
}

async function requestSeats(server, accounts, session) {
  server.send({ accounts, session, now: START_TIME });
  const [outcomes] = await once(server, 'message');
  return outcomes;
}

beforeAll(async () => {
  servers = [forkServer(), forkServer()];
  await Promise.all(servers.map((server) => once(server, 'message')));
});

afterAll(() => servers.forEach((server) => server.kill()));

test('a rush of 20 members across two server processes sells 12 seats once each', async () => {
  const { session } = await createClubWithSession(backend, { capacity: 12 });
  const accountGroups = await Promise.all(servers.map(() => createAccounts(backend, 10)));

  const outcomes = await Promise.all(
    servers.map((server, index) => requestSeats(server, accountGroups[index], session))
  );

  expect(countBy(outcomes.flat(), String)).toEqual({ confirmed: 12, session_full: 8 });
  await expectConsistentSession(backend, session);
});
