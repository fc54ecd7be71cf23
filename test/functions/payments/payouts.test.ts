import { createClub } from '@/dev/fixtures/business';
import { businessCollection } from '@/domain/business/schemas';
import { connectPayoutsContract } from '@/domain/payments/contracts';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let club;

beforeEach(async () => {
  club = await createClub(backend, { payoutsEnabled: false });
});

function connectPayouts() {
  return backend.call(club.owner, connectPayoutsContract, { businessId: club.business.id });
}

async function arePayoutsEnabled() {
  return (await backend.findDocument(businessCollection, club.business.id)).payoutsEnabled;
}

test("the gateway's approval enables payouts", async () => {
  await connectPayouts();

  expect(await arePayoutsEnabled()).toBe(true);
});

test.each([
  ['declines', 'payouts_not_approved'],
  ['unreachable', 'gateway_unreachable'],
])('payouts stay disabled after the gateway behavior %s', async (behavior, expectedCode) => {
  backend.gateway.behavior = behavior;

  await expectRefusal(connectPayouts(), expectedCode);
  expect(await arePayoutsEnabled()).toBe(false);
});

test('payouts cannot be connected without a gateway', async () => {
  backend.gateway = null;

  await expectRefusal(connectPayouts(), 'payments_unavailable');
});
