import { createClient } from '@/dev/fixtures/clients';
import { createPlan } from '@/dev/fixtures/memberships';
import { auditCollection } from '@/domain/audit/schemas';
import { clientCollection } from '@/domain/clients/schemas';
import { PACK_TERMS, toClubDate, toClubTimestamp } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
const CASH_RENEWAL = { kind: 'renew', method: 'cash' };
const TEN_DAY_PAUSE = { kind: 'pause', from: '2027-03-10', to: '2027-03-19' };
let club;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
});

test('a plan sold to a client without an account falls due at the desk', async () => {
  const { id: clientId } = await createClient(backend, club.businessId);
  const id = await club.sellPlan({ clientId });

  await club.runRenewalJob('2027-04-01');

  expect(await club.getMembership(id)).toMatchObject({ userId: null, status: 'past_due' });
  expect(await club.listPayments()).toMatchObject([{ method: 'cash', amountCents: 5000 }]);
});

test('a repeated sale request takes one payment', async () => {
  const { id: planId } = await createPlan(backend, club.businessId, PACK_TERMS);

  await club.sellPlan({ planId, requestId: 'request' });
  await club.sellPlan({ planId, requestId: 'request' });

  expect(await club.listPayments()).toHaveLength(1);
});

test('a recurring plan is not sold twice to one client', async () => {
  await club.sellPlan();

  await expectRefusal(club.sellPlan(), 'plan_already_held');
});

test('a renewal paid ahead keeps the current balance until its period starts', async () => {
  const id = await club.sellPlan();
  await club.bookClass(toClubTimestamp('2027-03-02'));
  await club.changeAtDesk(id, CASH_RENEWAL);
  expect(await club.getMembership(id)).toMatchObject({ creditsLeft: 7 });

  await club.runRenewalJob('2027-04-01');

  expect(await club.getMembership(id)).toMatchObject({ status: 'active', creditsLeft: 8 });
});

test('a card is not charged for periods that were paid at the desk', async () => {
  const id = await club.buyPlan();
  await club.changeAtDesk(id, CASH_RENEWAL);
  await club.changeAtDesk(id, CASH_RENEWAL);

  await club.runRenewalJob('2027-05-31');

  expect(backend.gateway.renewals.size).toBe(0);
  expect(toClubDate((await club.getMembership(id)).periodEnd)).toBe('2027-06-01');
});

test('a pause releases only the bookings inside it', async () => {
  const id = await club.buyPlan();
  const bookingInPause = await club.bookClass(toClubTimestamp('2027-03-19'));
  const bookingAfterPause = await club.bookClass(toClubTimestamp('2027-03-20'));

  await club.changeAtDesk(id, TEN_DAY_PAUSE);

  expect(await club.getBookingStatus(bookingInPause)).toBe('cancelled');
  expect(await club.getBookingStatus(bookingAfterPause)).toBe('confirmed');
});

test('a pause postpones the charge by its length', async () => {
  const id = await club.buyPlan();

  await club.changeAtDesk(id, TEN_DAY_PAUSE);
  await club.runRenewalJob('2027-04-10');

  expect(toClubDate((await club.getMembership(id)).dueAt)).toBe('2027-04-11');
  expect(backend.gateway.renewals.size).toBe(0);
});

test('an adjustment is written to the ledger with its reason, and to the audit log', async () => {
  const id = await club.buyPlan();
  const change = { kind: 'adjustCredits', direction: 'add', creditCount: 2, reason: ' Goodwill ' };

  await club.changeAtDesk(id, change);

  expect((await club.listLedger(id)).at(-1)).toMatchObject({ balance: 10, reason: 'Goodwill' });
  expect(await backend.listDocuments(auditCollection)).toMatchObject([
    { action: 'credits_added', actorId: club.owner.userId, subjectId: club.client.id },
  ]);
});

test('an adjustment cannot make the balance negative', async () => {
  const id = await club.buyPlan();
  const change = { kind: 'adjustCredits', direction: 'remove', creditCount: 9, reason: 'Mistake' };

  await expectRefusal(club.changeAtDesk(id, change), 'credit_balance_out_of_range');
});

describe('ending a membership without a refund', () => {
  let booking;

  beforeEach(async () => {
    const id = await club.buyPlan();
    booking = await club.bookClass(toClubTimestamp('2027-03-01', '11:00'));
    await club.changeAtDesk(id, { kind: 'end', refundsUnusedPart: false });
  });

  test('releases its bookings', async () => {
    expect(await club.getBookingStatus(booking)).toBe('cancelled');
  });

  test('leaves the client without a plan', async () => {
    expect((await backend.findDocument(clientCollection, club.client.id)).planStatus).toBe('none');
  });

  test('keeps the payment', async () => {
    expect(await club.listPayments({ type: 'refund' })).toEqual([]);
  });
});

test('the unused part is refunded by the method that paid for it', async () => {
  const id = await club.buyPlan();
  await club.changeAtDesk(id, CASH_RENEWAL);
  backend.clock.setTime(toClubTimestamp('2027-03-22'));

  await club.changeAtDesk(id, { kind: 'end', refundsUnusedPart: true });

  // 10 of the 31 days of March are unused.
  expect([...backend.gateway.refunds.values()]).toMatchObject([{ amountCents: 1613 }]);
  expect(await club.listPayments({ settlement: 'owed' })).toMatchObject([{ amountCents: 5000 }]);
});
