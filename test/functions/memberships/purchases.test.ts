import { createPlan } from '@/dev/fixtures/memberships';
import { createReceipt } from '@/dev/fixtures/payments';
import { clientCollection } from '@/domain/clients/schemas';
import { membershipCollection } from '@/domain/memberships/schemas';
import { PACK_TERMS } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let club;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
});

test('a purchase grants the plan, records its payment and updates the client', async () => {
  const id = await club.buyPlan();

  expect(await club.getMembership(id)).toMatchObject({ status: 'active', creditsLeft: 8 });
  expect(await club.listPayments()).toMatchObject([{ type: 'subscription', amountCents: 5000 }]);
  expect(await backend.findDocument(clientCollection, club.client.id)).toMatchObject({
    planStatus: 'active',
    planName: 'Monthly 8',
    planExpiresAt: null,
  });
});

test.each([
  ['a forged receipt', () => club.createPlanReceipt().replace('5000', '5001')],
  [
    "another user's receipt",
    () => createReceipt({ userId: 'other' }, { kind: 'plan', id: club.plan.id }, 5000),
  ],
  [
    'the receipt of a booking',
    () => createReceipt(club.account, { kind: 'booking', id: club.plan.id }, 5000),
  ],
])('%s grants nothing', async (_, buildReceipt) => {
  await expectRefusal(club.redeemReceipt(buildReceipt()), 'invalid_receipt');

  expect(await backend.listDocuments(membershipCollection)).toEqual([]);
});

test('a reused receipt grants nothing more', async () => {
  const receipt = club.createPlanReceipt(await createPlan(backend, club.businessId, PACK_TERMS));
  await club.redeemReceipt(receipt);

  expect(await club.redeemReceipt(receipt)).toEqual({ status: 'already_redeemed' });
  expect(await backend.listDocuments(membershipCollection)).toHaveLength(1);
});

test('a receipt is still redeemable after a gateway outage', async () => {
  const receipt = club.createPlanReceipt();
  backend.gateway.behavior = 'unreachable';
  await expectRefusal(club.redeemReceipt(receipt), 'gateway_unreachable');

  backend.gateway.behavior = 'succeeds';

  expect(await club.redeemReceipt(receipt)).toMatchObject({ status: 'granted' });
});

test.each([
  ['the member already has the plan', () => club.buyPlan()],
  [
    'the plan was archived',
    () => backend.db.doc(`plans/${club.plan.id}`).update({ archived: true }),
  ],
  ['the price changed', () => backend.db.doc(`plans/${club.plan.id}`).update({ priceCents: 6000 })],
  [
    'payouts were disabled',
    () => backend.db.doc(`businesses/${club.businessId}`).update({ payoutsEnabled: false }),
  ],
])('a purchase is refunded when %s', async (_, changeState) => {
  const receipt = club.createPlanReceipt();
  await changeState();

  expect(await club.redeemReceipt(receipt)).toEqual({ status: 'refunded' });
  expect([...backend.gateway.refunds.values()]).toMatchObject([{ amountCents: 5000 }]);
  expect(await club.listNotices('purchase_refunded')).toHaveLength(1);
});
