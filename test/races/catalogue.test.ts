import { createAccount } from '@/dev/fixtures/auth';
import { setUpStudio } from '@/test/functions/catalogue/setUpStudio';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
const studio = setUpStudio(backend);

test('of a class and a rental that claim one court at once, exactly one succeeds', async () => {
  const member = await createAccount(backend);

  const outcomes = await Promise.allSettled([
    studio.publishClass({ facilityId: studio.court.id }),
    studio.rentSlot(studio.court, '2027-03-02', '09:30', member),
  ]);

  expect(outcomes.flatMap((outcome) => outcome.reason?.code ?? [])).toEqual(['facility_occupied']);
  expect(await studio.listSessions()).toHaveLength(1);
});
