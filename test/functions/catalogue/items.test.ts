import { bookingCollection } from '@/domain/bookings/schemas';
import { saveActivityContract, saveFacilityContract } from '@/domain/catalogue/contracts';
import { activityCollection } from '@/domain/catalogue/schemas';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpStudio } from './setUpStudio';

const backend = setUpBackend();
const studio = setUpStudio(backend);

function saveActivity(changes) {
  return studio.callAsOwner(saveActivityContract, { ...studio.activity, ...changes });
}

test('a retried request creates one activity', async () => {
  await saveActivity({ id: null, name: 'Pilates', requestId: 'request' });
  await saveActivity({ id: null, name: 'Pilates', requestId: 'request' });

  expect(await backend.listDocuments(activityCollection, { name: 'Pilates' })).toHaveLength(1);
});

test('a new price reaches upcoming sessions but not past ones', async () => {
  await studio.publishClass({ recurrence: { weekdays: [2], lastDate: '2027-03-09' } });
  backend.clock.setTime('2027-03-05T12:00Z');

  await saveActivity({ priceCents: 2000 });

  expect(await studio.listSessions()).toMatchObject([{ priceCents: 1500 }, { priceCents: 2000 }]);
});

test('a booking takes the new name of its activity and keeps its price', async () => {
  const [session] = await studio.publishClass();
  const booking = await studio.bookSeat(session);

  await saveActivity({ name: 'Hatha Yoga', priceCents: 2000 });

  expect(await backend.findDocument(bookingCollection, booking.id)).toMatchObject({
    sessionName: 'Hatha Yoga',
    priceCents: 1500,
  });
});

test('an activity with upcoming sessions cannot be archived', async () => {
  await studio.publishClass();

  await expectRefusal(saveActivity({ archived: true }), 'activity_in_use');
});

test('an archived activity cannot be scheduled until it is restored', async () => {
  await saveActivity({ archived: true });
  await expectRefusal(studio.publishClass(), 'catalogue_item_archived');

  await saveActivity({ archived: false });

  expect(await studio.publishClass()).toHaveLength(1);
});

test('renaming a facility renames its rentals but not its classes', async () => {
  await studio.publishClass({ facilityId: studio.court.id });
  await studio.rentSlot(studio.court, '2027-03-02', '10:00');

  await studio.callAsOwner(saveFacilityContract, { ...studio.court, name: 'Centre Court' });

  expect(await studio.listSessions()).toMatchObject([
    { name: 'Morning Yoga' },
    { name: 'Centre Court' },
  ]);
});
