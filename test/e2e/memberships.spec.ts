import { createSession } from '@/dev/fixtures/catalogue';
import { createMembership, createPlan } from '@/dev/fixtures/memberships';
import { DAY_MS } from '@/domain/core/time';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { openApp, setPaymentOutcome } from './support/app';
import { getButton, getText } from './support/locators';
import { expect, test } from './support/test';

let club;

test.beforeEach(async ({ backend }) => {
  club = await createMembershipScenario(backend);
});

test('a member subscribes from the business page after a failed attempt', async ({ page }) => {
  await openApp(page, club.account, `/clubs/${club.businessId}`);
  await getButton(page, 'Subscribe: Monthly 8').click();
  await setPaymentOutcome(page, 'failed');
  await getButton(page, 'Pay €50.00').click();
  await expect(getText(page, /nothing was charged/)).toBeVisible();

  await setPaymentOutcome(page, 'succeeded');
  await getButton(page, 'Pay €50.00').click();
  await expect(getText(page, "You're in!")).toBeVisible();
  await getButton(page, 'My memberships').click();

  await expect(getButton(page, /Monthly 8.*Renews on.*Active.*8 credits left/)).toBeVisible();
  expect(await club.listPayments()).toHaveLength(1);
});

test('a purchase whose confirmation was lost is recovered after a restart', async ({ page }) => {
  await page.route('**/redeemReceipt', (route) => route.abort('internetdisconnected'));
  await openApp(page, club.account, `/subscribe/${club.plan.id}`);
  await getButton(page, 'Pay €50.00').click();
  await getButton(page, 'My memberships').click();
  await expect(getText(page, /still confirming your last purchase/)).toBeVisible();

  await page.unroute('**/redeemReceipt');
  await page.reload();

  await expect(getText(page, '8 credits left')).toBeVisible();
});

test('restoring purchases grants one that the server has not seen', async ({ page }) => {
  await openApp(page, club.account, '/memberships');
  await page.evaluate(
    ([userId, receipt]) =>
      localStorage.setItem(`localBilling/receipts/${userId}`, JSON.stringify(['forged', receipt])),
    [club.account.userId, club.createPlanReceipt()]
  );

  await getButton(page, 'Restore purchases').click();

  await expect(getText(page, '8 credits left')).toBeVisible();
});

test(
  'the last credit pays for a booking, and the next booking needs a card',
  { tag: '@acceptance-8' },
  async ({ page, backend }) => {
    const { id } = await createMembership(backend, club.client, { creditsLeft: 1 });
    const firstSession = await createSession(backend, club.businessId, { priceCents: 1500 });
    const nextSession = await createSession(backend, club.businessId, {
      priceCents: 1500,
      startsAt: Date.now() + 2 * DAY_MS,
    });
    await openApp(page, club.account, `/book/sessions/${firstSession.id}`);

    await getButton(page, 'Book with 1 credit').click();
    await expect(getText(page, "You're booked")).toBeVisible();

    await page.goto(`/memberships/${id}`);
    await expect(getText(page, '0 credits left')).toBeVisible();
    await expect(getText(page, /^Morning Yoga · /)).toBeVisible();
    await page.goto(`/book/sessions/${nextSession.id}`);
    await expect(getButton(page, 'Book and pay €15.00')).toBeVisible();
    await expect(getButton(page, 'Book with 1 credit')).toHaveCount(0);
  }
);

test('a member cancels, undoes it and changes plan instead', async ({ page, backend }) => {
  await createPlan(backend, club.businessId, { name: 'Monthly 4', priceCents: 3000 });
  await openApp(page, club.account, `/memberships/${await club.buyPlan()}`);

  await getButton(page, 'Cancel renewal').click();
  await getButton(page, 'Confirm cancellation').click();
  await expect(getText(page, "Won't renew")).toBeVisible();
  await getButton(page, 'Undo cancellation').click();
  await getButton(page, 'Keep membership').click();
  await getButton(page, 'Change plan').click();
  await page.getByRole('radio', { name: 'Monthly 4' }).click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Monthly 4 · €30.00 a month')).toBeVisible();
  await expect(getText(page, /^Renews on/)).toBeVisible();
});

test('a member pays an overdue membership with their card', async ({ page, backend }) => {
  const { id } = await createMembership(backend, club.client, {
    plan: club.plan,
    status: 'past_due',
    periodEnd: Date.now() - 2 * DAY_MS,
    cardChargeId: 'charge',
  });
  await openApp(page, club.account, `/memberships/${id}`);

  await getButton(page, 'Pay €50.00 with your card').click();

  await expect(getText(page, 'Active')).toBeVisible();
});
