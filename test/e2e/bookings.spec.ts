import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createFacility } from '@/dev/fixtures/catalogue';
import { bookingCollection } from '@/domain/bookings/schemas';
import { paymentCollection } from '@/domain/payments/schemas';
import { cancelBooking, createClubWithSession } from '@/test/support/bookings';
import { openApp, setPaymentOutcome } from './support/app';
import { getButton, getText } from './support/locators';
import { expect, test } from './support/test';

const PAY_LABEL = 'Book and pay €15.00';

async function openCheckout(page, backend, session) {
  await openApp(page, await createAccount(backend), `/book/sessions/${session.id}`);
}

/** Delays each page's `bookSession` call until every page has sent one. */
async function synchronizeBookingCalls(pages) {
  const heldRoutes = [];
  for (const page of pages) {
    await page.route('**/bookSession', async (route) => {
      heldRoutes.push(route);
      if (heldRoutes.length < pages.length) return;
      await Promise.all(heldRoutes.map((heldRoute) => heldRoute.continue()));
    });
  }
}

/** Skips the status alert that the live booking shows until the call's reply arrives. */
function readBookingResult(page) {
  const refusal = page.getByRole('alert').filter({ hasText: 'Full' });
  return getText(page, "You're booked").or(refusal).textContent();
}

test(
  'of two members on the last seat, one is confirmed and the other sees "Full"',
  { tag: '@acceptance-4' },
  async ({ page, backend, openDevice }) => {
    const { session } = await createClubWithSession(backend, { capacity: 1 });
    const pages = [page, await openDevice()];
    await synchronizeBookingCalls(pages);
    await Promise.all(pages.map((device) => openCheckout(device, backend, session)));

    await Promise.all(pages.map((device) => getButton(device, 'Book').click()));

    const results = await Promise.all(pages.map(readBookingResult));
    expect(results.sort()).toEqual(['Full', "You're booked"]);
    expect(await backend.listDocuments(bookingCollection, { sessionId: session.id })).toMatchObject(
      [{ status: 'confirmed' }]
    );
  }
);

test('a failed or cancelled payment shows its outcome, and keeps the hold', async ({
  page,
  backend,
}) => {
  const { session } = await createClubWithSession(backend, { priceCents: 1500 });
  await openCheckout(page, backend, session);

  for (const outcome of ['failed', 'cancelled']) {
    await setPaymentOutcome(page, outcome);
    await getButton(page, PAY_LABEL).click();
    await expect(page.getByRole('alert')).toContainText(`Payment ${outcome}.`);
    await expect(page.getByRole('timer')).toHaveText(/^9:\d\d$/);
  }
  await setPaymentOutcome(page, 'succeeded');
  await getButton(page, PAY_LABEL).click();

  await expect(page.getByRole('img', { name: 'QR code for check-in' })).toBeVisible();
});

test('a receipt that was not delivered is sent after a restart', async ({ page, backend }) => {
  const { business, session } = await createClubWithSession(backend, { priceCents: 1500 });
  await page.route('**/confirmBookingPayment', (route) => route.abort('internetdisconnected'));
  await openCheckout(page, backend, session);
  await getButton(page, PAY_LABEL).click();
  await expect(getButton(page, 'Finish booking')).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  await expect(getButton(page, 'Show QR code')).toBeVisible();
  expect(await backend.listDocuments(paymentCollection, { businessId: business.id })).toHaveLength(
    1
  );
});

test('a club without payouts does not accept online payments', async ({ page, backend }) => {
  const club = await createClubWithSession(
    backend,
    { priceCents: 1500 },
    { payoutsEnabled: false }
  );

  await openCheckout(page, backend, club.session);

  await expect(getButton(page, 'Not accepting online payments')).toBeDisabled();
});

test('a chosen court slot is kept offline and booked after reconnecting', async ({
  page,
  context,
  backend,
}) => {
  const { business } = await createClub(backend);
  const court = await createFacility(backend, business.id, { pricePerSlotCents: 1500 });
  await openApp(page, await createAccount(backend), `/book/facilities/${court.id}`);
  await getButton(page, 'Next week').click();
  await getButton(page, '18:00, Available').click();
  await expect(getButton(page, PAY_LABEL)).toBeVisible();

  await context.setOffline(true);
  await getButton(page, PAY_LABEL).click();
  await expect(getText(page, 'Needs connection')).toBeVisible();
  await context.setOffline(false);
  await getButton(page, PAY_LABEL).click();

  await expect(getText(page, "You're booked")).toBeVisible();
  await expect(getText(page, /18:00–19:00/)).toBeVisible();
});

test('a waitlisted member books the seat that the inbox offers', async ({ page, backend }) => {
  const { session } = await createClubWithSession(backend, { capacity: 1, priceCents: 1500 });
  const bookedAccount = await createAccount(backend);
  const booking = await createBooking(backend, bookedAccount, session);
  await openCheckout(page, backend, session);
  await getButton(page, 'Join the waitlist').click();
  await expect(getText(page, 'You are number 1 in line')).toBeVisible();

  await cancelBooking(backend, bookedAccount, booking);
  await getButton(page, 'Inbox, with unread notices').click();
  await getButton(page, /A seat opened up in Morning Yoga/).click();
  await getButton(page, PAY_LABEL).click();

  await expect(getText(page, "You're booked")).toBeVisible();
  await expect(getButton(page, 'Inbox')).toBeVisible();
});
