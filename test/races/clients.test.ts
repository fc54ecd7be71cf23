import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { clientCollection } from '@/domain/clients/schemas';
import { DAY_MS } from '@/domain/core/time';
import { setUpBackend, START_TIME } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);

test('two simultaneous first bookings create one client', async () => {
  const account = await createAccount(backend);
  const sessions = await Promise.all(
    [1, 2].map((days) => createSession(backend, club.id, { startsAt: START_TIME + days * DAY_MS }))
  );

  await Promise.all(sessions.map((session) => createBooking(backend, account, session)));

  expect(await backend.listDocuments(clientCollection)).toHaveLength(1);
});
