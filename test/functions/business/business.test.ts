import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { bookingCollection } from '@/domain/bookings/schemas';
import {
  createBusinessContract,
  setClosedDatesContract,
  updateBusinessContract,
} from '@/domain/business/contracts';
import { businessCollection } from '@/domain/business/schemas';
import { staffCollection } from '@/domain/staff/schemas';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();

const DETAILS = {
  name: 'Triana Padel',
  description: '',
  sports: ['padel'],
  address: 'Calle Betis 1',
  city: 'Sevilla',
  pin: { lat: 37.3833, lng: -6.0001 },
  timeZone: 'Europe/Madrid',
  openingHours: [{ weekday: 1, opensAt: '09:00', closesAt: '22:00' }],
};

describe('createBusiness', () => {
  let account;

  beforeEach(async () => {
    account = await createAccount(backend);
  });

  function createBusiness(overrides = {}) {
    return backend.call(account, createBusinessContract, { ...DETAILS, ...overrides });
  }

  test('makes the caller its active owner', async () => {
    const { businessId } = await createBusiness();

    expect(await backend.listDocuments(staffCollection, { businessId })).toMatchObject([
      { userId: account.userId, role: 'owner', status: 'active' },
    ]);
  });

  test('starts without payouts, whatever the input says', async () => {
    const { businessId } = await createBusiness({ payoutsEnabled: true });

    expect(await backend.findDocument(businessCollection, businessId)).toMatchObject({
      payoutsEnabled: false,
    });
  });

  test('a retried request creates one business', async () => {
    await createBusiness({ requestId: 'request' });
    await createBusiness({ requestId: 'request' });

    expect(await backend.listDocuments(businessCollection)).toHaveLength(1);
  });

  test('refuses overlapping opening hours', async () => {
    const openingHours = [
      ...DETAILS.openingHours,
      { weekday: 1, opensAt: '21:00', closesAt: '23:00' },
    ];

    await expectRefusal(createBusiness({ openingHours }), 'invalid_input');
  });

  test('refuses an eleventh business of one owner', async () => {
    await Promise.all(Array.from({ length: 10 }, () => createClub(backend, {}, account)));

    await expectRefusal(createBusiness(), 'limit_reached');
  });
});

describe('an existing business', () => {
  let businessId;
  let owner;

  beforeEach(async () => {
    const club = await createClub(backend, { closedDates: ['2027-01-06', '2027-05-01'] });
    businessId = club.business.id;
    owner = club.owner;
  });

  async function updateBusiness(overrides = {}) {
    await backend.call(owner, updateBusinessContract, { ...DETAILS, businessId, ...overrides });
    return backend.findDocument(businessCollection, businessId);
  }

  async function setClosedDates(from, to, isClosed) {
    await backend.call(owner, setClosedDatesContract, {
      businessId,
      range: { from, to },
      isClosed,
    });
    return (await backend.findDocument(businessCollection, businessId)).closedDates;
  }

  test('moving the pin updates the geohash', async () => {
    expect((await updateBusiness()).geohash).toMatch(/^eyes/);
  });

  test('a new name reaches upcoming bookings', async () => {
    const session = await createSession(backend, businessId);
    const booking = await createBooking(backend, await createAccount(backend), session);

    await updateBusiness({ name: 'Betis Padel' });

    expect(await backend.findDocument(bookingCollection, booking.id)).toMatchObject({
      businessName: 'Betis Padel',
    });
  });

  test('the time zone can change while nothing is scheduled', async () => {
    expect(await updateBusiness({ timeZone: 'Atlantic/Canary' })).toMatchObject({
      timeZone: 'Atlantic/Canary',
    });
  });

  test('the time zone cannot change under upcoming sessions', async () => {
    await createSession(backend, businessId);

    await expectRefusal(updateBusiness({ timeZone: 'Atlantic/Canary' }), 'time_zone_in_use');
  });

  test('closing a range adds its dates and drops past ones', async () => {
    expect(await setClosedDates('2027-03-25', '2027-03-26', true)).toEqual([
      '2027-03-25',
      '2027-03-26',
      '2027-05-01',
    ]);
  });

  test('reopening a range removes its dates', async () => {
    expect(await setClosedDates('2027-05-01', '2027-05-01', false)).toEqual([]);
  });

  test('refuses more than 200 closed dates in all', async () => {
    await expectRefusal(setClosedDates('2027-06-01', '2027-12-17', true), 'limit_reached');
  });
});
