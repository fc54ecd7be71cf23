import { savePlanContract, setPlanArchivedContract } from '@/domain/memberships/contracts';
import { PACK_TERMS, toClubDate, toClubTimestamp } from '@/test/support/buildMembership';
import { createPlan } from '@/dev/fixtures/memberships';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let club;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
});

async function interruptRenewal(localDate) {
  backend.gateway.behavior = 'losesResponse';
  await expect(club.runRenewalJob(localDate)).rejects.toThrow('gateway_unreachable');
  backend.gateway.behavior = 'succeeds';
}

test('a member who joined on 31 January is charged once at each month end', async () => {
  backend.clock.setTime(toClubTimestamp('2027-01-31'));
  const id = await club.buyPlan();
  const renewalDates = [];

  for (let index = 0; index < 3; index++) {
    const date = toClubDate((await club.getMembership(id)).periodEnd);
    renewalDates.push(date);
    await club.runRenewalJob(date);
    await club.runRenewalJob(date);
  }

  expect(renewalDates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  expect((await club.listPayments()).map(({ date }) => date)).toEqual([
    '2027-01-31',
    ...renewalDates,
  ]);
  expect(backend.gateway.renewals.size).toBe(3);
});

test('a renewal resets the balance, and the ledger explains it', async () => {
  const id = await club.buyPlan();
  await club.bookClass(toClubTimestamp('2027-03-02'));

  await club.runRenewalJob('2027-04-01');

  expect(await club.listLedger(id)).toMatchObject([
    { kind: 'purchase', delta: 8, balance: 8 },
    { kind: 'booking', delta: -1, balance: 7 },
    { kind: 'expiry', delta: -7, balance: 0 },
    { kind: 'renewal', delta: 8, balance: 8 },
  ]);
});

test('a job that is months late charges only for the current period', async () => {
  const id = await club.buyPlan();

  await club.runRenewalJob('2027-06-15');
  await club.runRenewalJob('2027-06-15');

  expect(backend.gateway.renewals.size).toBe(1);
  expect(toClubDate((await club.getMembership(id)).periodEnd)).toBe('2027-07-01');
});

test('a charge whose response was lost is recorded without charging again', async () => {
  await club.buyPlan();
  await interruptRenewal('2027-04-01');

  await club.runRenewalJob('2027-04-02');

  expect(backend.gateway.renewals.size).toBe(1);
  expect(await club.listPayments({ status: 'succeeded' })).toHaveLength(2);
});

test('the desk cannot take a payment while a charge is unresolved', async () => {
  const id = await club.buyPlan();
  await interruptRenewal('2027-04-01');

  const renewal = club.changeAtDesk(id, { kind: 'renew', method: 'cash' });

  await expectRefusal(renewal, 'renewal_in_progress');
});

test.each([{ kind: 'cancel' }, { kind: 'end', refundsUnusedPart: false }])(
  'a charge that resolves after the change $kind is refunded',
  async (change) => {
    const id = await club.buyPlan();
    await interruptRenewal('2027-04-01');
    await club.changeAtDesk(id, change);

    await club.runRenewalJob('2027-04-02');
    await club.runRenewalJob('2027-04-02');

    expect([...backend.gateway.refunds.values()]).toMatchObject([{ amountCents: 5000 }]);
    expect(await club.getMembership(id)).toMatchObject({ status: 'cancelled', nextCheckAt: null });
  }
);

test('a member keeps their terms after the plan is changed and archived', async () => {
  const { owner, businessId, plan } = club;
  const id = await club.buyPlan();
  const terms = { ...plan, priceCents: 7000, creditsPerPeriod: 4 };
  await backend.call(owner, savePlanContract, { businessId, planId: plan.id, terms });
  await backend.call(owner, setPlanArchivedContract, {
    businessId,
    planId: plan.id,
    archived: true,
  });

  await club.runRenewalJob('2027-04-01');

  expect([...backend.gateway.renewals.values()]).toMatchObject([{ amountCents: 5000 }]);
  expect(await club.getMembership(id)).toMatchObject({ status: 'active', creditsLeft: 8 });
});

test('a pack expires with its credits and is not charged', async () => {
  const id = await club.buyPlan(await createPlan(backend, club.businessId, PACK_TERMS));

  await club.runRenewalJob('2027-04-30');

  expect(await club.getMembership(id)).toMatchObject({ status: 'cancelled', creditsLeft: 0 });
  expect(backend.gateway.renewals.size).toBe(0);
});

test('no card is charged while payouts are disabled', async () => {
  const id = await club.buyPlan();
  await backend.db.doc(`businesses/${club.businessId}`).update({ payoutsEnabled: false });

  await club.runRenewalJob('2027-04-01');

  expect(backend.gateway.renewals.size).toBe(0);
  expect(await club.getMembership(id)).toMatchObject({ status: 'past_due' });
});
