import { createAccount } from '@/dev/fixtures/auth';
import { createBookingReceipt, requestSeat } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { createClient } from '@/dev/fixtures/clients';
import { createReceipt } from '@/dev/fixtures/payments';
import { LocalGateway } from '@/dev/standIns/gateway';
import { confirmBookingPaymentContract } from '@/domain/bookings/contracts';
import { HOLD_DURATION_MS } from '@/domain/bookings/seats';
import { answerLinkOfferContract, unlinkClientContract } from '@/domain/clients/contracts';
import { DAY_MS } from '@/domain/core/time';
import { redeemReceiptContract } from '@/domain/memberships/contracts';
import { deleteAccountContract } from '@/domain/settings/contracts';
import { refundUnappliedCharges } from '@/functions/payments/unappliedCharges';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { interruptAfterCommits } from '@/test/support/interruptAfterCommits';
import { listCollectionsContaining } from '@/test/support/listCollectionsContaining';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let club;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
});

function listRefundedCents() {
  return [...backend.gateway.refunds.values()].map((refund) => refund.amountCents);
}

function deleteAccount() {
  return backend.call(club.account, deleteAccountContract, {});
}

function unlinkClientAfterHoldExpiry() {
  backend.clock.advanceBy(HOLD_DURATION_MS);
  const input = { businessId: club.businessId, clientId: club.client.id };
  return backend.call(club.owner, unlinkClientContract, input);
}

function redeemReceiptAs(account, receipt) {
  return backend.call(account, redeemReceiptContract, { receipt });
}

test.each([
  ['the account is deleted', deleteAccount],
  ['its deletion has begun', () => interruptAfterCommits(backend, 1, deleteAccount)],
  ['the client is unlinked', unlinkClientAfterHoldExpiry],
])('a booking receipt that is presented after %s is refunded', async (_, changeState) => {
  const session = await createSession(backend, club.businessId, { priceCents: 1500 });
  const hold = await requestSeat(backend, club.account, session, 'card');
  const receipt = createBookingReceipt(club.account, hold);
  await changeState();

  const { result } = await backend.call(club.account, confirmBookingPaymentContract, { receipt });

  expect(result).toBe('refunded');
  expect(listRefundedCents()).toEqual([1500]);
});

test('a receipt for an unknown plan is refunded', async () => {
  await club.buyPlan({ id: 'unknown-plan', priceCents: 5000 });

  expect(listRefundedCents()).toEqual([5000]);
});

describe('the plan receipt of a deleted account', () => {
  test('is refunded without storing the user ID', async () => {
    await deleteAccount();

    await club.buyPlan();

    expect(listRefundedCents()).toEqual([5000]);
    expect(await listCollectionsContaining(backend, [club.account.userId])).toEqual([]);
  });

  test('is refunded once when it is presented twice', async () => {
    const receipt = club.createPlanReceipt();
    await deleteAccount();

    await club.redeemReceipt(receipt);
    await club.redeemReceipt(receipt);

    expect(listRefundedCents()).toEqual([5000]);
  });

  test('is refunded by the job after the gateway has failed the refund', async () => {
    const failingGateway = new LocalGateway();
    failingGateway.refundCharge = () => Promise.reject(new Error('Gateway unreachable'));
    backend.gateway = failingGateway;
    await deleteAccount();
    await club.buyPlan();
    backend.gateway = new LocalGateway();

    await refundUnappliedCharges.run(backend);

    expect(listRefundedCents()).toEqual([5000]);
  });

  test('is refunded, not granted, when a new account presents it', async () => {
    await deleteAccount();
    const newAccount = await createAccount(backend);

    const redemption = await redeemReceiptAs(newAccount, club.createPlanReceipt());

    expect(redemption).toEqual({ status: 'refunded' });
    expect(listRefundedCents()).toEqual([5000]);
  });

  test('is not refunded if it was redeemed before the deletion', async () => {
    const receipt = club.createPlanReceipt();
    await club.redeemReceipt(receipt);
    await deleteAccount();

    await expectRefusal(club.redeemReceipt(receipt), 'invalid_receipt');
    expect(listRefundedCents()).toEqual([]);
  });
});

describe('a purchase that waits for the answer to a link offer', () => {
  let account, clientId, receipt;

  beforeEach(async () => {
    account = await createAccount(backend);
    ({ id: clientId } = await createClient(backend, club.businessId, { email: account.email }));
    receipt = createReceipt(account, { kind: 'plan', id: club.plan.id }, 5000);
    await expectRefusal(redeemReceiptAs(account, receipt), 'client_link_pending');
  });

  async function acceptOfferAndRedeem() {
    await backend.call(account, answerLinkOfferContract, { clientId, isAccepted: true });
    return redeemReceiptAs(account, receipt);
  }

  function runJobAfter(durationMs) {
    backend.clock.advanceBy(durationMs);
    return refundUnappliedCharges.run(backend);
  }

  test('goes to the client that is linked within 7 days', async () => {
    await runJobAfter(7 * DAY_MS - 1);

    const { membershipId } = await acceptOfferAndRedeem();

    expect(await club.getMembership(membershipId)).toMatchObject({ clientId });
  });

  test('is refunded after 7 days', async () => {
    await runJobAfter(7 * DAY_MS);

    expect(listRefundedCents()).toEqual([5000]);
  });

  test('is not refunded once it is granted', async () => {
    await acceptOfferAndRedeem();

    await runJobAfter(7 * DAY_MS);

    expect(listRefundedCents()).toEqual([]);
  });

  test('is not granted once it is refunded', async () => {
    await runJobAfter(7 * DAY_MS);

    expect(await acceptOfferAndRedeem()).toEqual({ status: 'refunded' });
  });
});
