import { createStaffAccount } from '@/dev/fixtures/staff';
import { auditCollection } from '@/domain/audit/schemas';
import { settleDeskRefundContract } from '@/domain/payments/contracts';
import { runUnitOfWork } from '@/functions/core/transaction';
import { refundPayment, retryCardRefunds } from '@/functions/payments/refundPayment';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let club;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
});

async function refundSale(maxAmountCents) {
  const [payment] = await club.listPayments({ type: 'subscription' });
  return runUnitOfWork(backend, (work) => refundPayment(work, payment.id, maxAmountCents));
}

function settleRefund(account, { id: refundId, businessId }) {
  return backend.call(account, settleDeskRefundContract, { businessId, refundId });
}

test('a payment is refunded once', async () => {
  await club.buyPlan();
  await refundSale(1000);

  expect(await refundSale()).toBeNull();
});

test('a refund is no more than was paid', async () => {
  await club.buyPlan();

  await refundSale(9000);

  expect(await club.listPayments({ type: 'refund' })).toMatchObject([
    { amountCents: 5000, settlement: 'settled' },
  ]);
});

test('a complimentary sale has nothing to refund', async () => {
  await club.sellPlan({ method: 'complimentary' });

  expect(await refundSale()).toBeNull();
});

test.each(['unreachable', 'losesResponse'])(
  'the job completes a card refund once after the gateway behavior %s',
  async (behavior) => {
    await club.buyPlan();
    backend.gateway.behavior = behavior;
    await refundSale();
    expect(await club.listPayments({ settlement: 'pending' })).toHaveLength(1);

    backend.gateway.behavior = 'succeeds';
    await retryCardRefunds.run(backend);

    expect(await club.listPayments({ settlement: 'settled' })).toHaveLength(1);
    expect(backend.gateway.refunds.size).toBe(1);
  }
);

test('the refund of a desk payment is owed', async () => {
  await club.sellPlan();

  expect(await refundSale()).toMatchObject({ settlement: 'owed' });
});

test('handing over a desk refund twice is recorded once', async () => {
  const manager = await createStaffAccount(backend, club.businessId, 'manager');
  await club.sellPlan();
  const refund = await refundSale();

  await settleRefund(manager, refund);
  await settleRefund(manager, refund);

  expect(await club.listPayments({ settlement: 'settled' })).toHaveLength(1);
  expect(await backend.listDocuments(auditCollection, { actorId: manager.userId })).toHaveLength(1);
});

test('staff cannot mark a pending card refund as handed over', async () => {
  await club.buyPlan();
  backend.gateway.behavior = 'unreachable';

  await expectRefusal(settleRefund(club.owner, await refundSale()), 'not_found');
});
