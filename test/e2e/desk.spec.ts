import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { freezeClock } from '@/dev/invokeCallable';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import { paymentCollection } from '@/domain/payments/schemas';
import { openApp } from './support/app';
import { getButton, getField, getSheet, getText } from './support/locators';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

async function createBookedClass(backend, startsInMs, priceCents = 0) {
  const yesterday = freezeClock(backend, Date.now() - DAY_MS);
  const { business, owner } = await createClub(yesterday);
  const session = await createSession(yesterday, business.id, {
    startsAt: Date.now() + startsInMs,
    priceCents,
  });
  const member = await createAccount(yesterday, { displayName: 'Lucía Ejemplo' });
  return { business, owner, session, booking: await createBooking(yesterday, member, session) };
}

test('the desk checks a member in by name without a camera', async ({ page, backend }) => {
  const { business, owner } = await createBookedClass(backend, 10 * MINUTE_MS);
  await openApp(page, owner, '/business/check-in', business.id);

  await getField(page, 'Search arrivals by name').fill('lucia');
  await getButton(page, 'Check in Lucía Ejemplo').click();

  await expect(getText(getSheet(page, 'Check-in'), 'Checked in')).toBeVisible();
  await auditSheet(page, 'Check-in');
});

test('a good code scanned offline needs a connection, and passes on retry', async ({
  page,
  backend,
  context,
}) => {
  const { business, owner, booking } = await createBookedClass(backend, 10 * MINUTE_MS);
  await openApp(page, owner, '/business/check-in', business.id);
  await expect(getButton(page, 'Allow camera')).toBeVisible();
  await context.setOffline(true);

  await getField(page, 'Search arrivals by name').fill(booking.qrToken);
  const sheet = getSheet(page, 'Check-in');
  await expect(getText(sheet, 'Needs connection')).toBeVisible();

  await context.setOffline(false);
  await getButton(sheet, 'Try again').click();
  await expect(getText(sheet, 'Checked in')).toBeVisible();
});

test('a check-in by hand can be undone', async ({ page, backend }) => {
  const { business, owner, session } = await createBookedClass(backend, 10 * MINUTE_MS);
  await openApp(page, owner, `/business/rosters/${session.id}`, business.id);
  await getButton(page, 'Check in Lucía Ejemplo').click();
  await expect(getText(page, 'Checked in')).toBeVisible();

  await getButton(page, 'Options for Lucía Ejemplo').click();
  await getButton(page, 'Undo check-in').click();

  await expect(getButton(page, 'Check in Lucía Ejemplo')).toBeVisible();
});

test('the rest of a finished class is marked as no-shows', async ({ page, backend }) => {
  const { business, owner, session } = await createBookedClass(backend, -2 * HOUR_MS);
  await openApp(page, owner, `/business/rosters/${session.id}`, business.id);

  await getButton(page, 'Mark the rest as no-shows').click();
  await getButton(page, 'Mark as no-shows').click();

  await expect(getText(page, 'No-show')).toBeVisible();
});

test('the desk waives the loss of a late cancellation', async ({ page, backend }) => {
  const { business, owner, session } = await createBookedClass(backend, 2 * HOUR_MS, 1500);
  await openApp(page, owner, `/business/rosters/${session.id}`, business.id);
  await getButton(page, 'Options for Lucía Ejemplo').click();
  await getButton(page, 'Cancel booking').click();

  const sheet = getSheet(page, "Cancel Lucía Ejemplo's booking?");
  await sheet.getByRole('switch', { name: 'Refund it anyway' }).click();
  await auditSheet(page, "Cancel Lucía Ejemplo's booking?");
  await getButton(sheet, 'Cancel booking').click();

  await expect(getText(page, 'Cancelled')).toBeVisible();
  expect(
    await backend.listDocuments(paymentCollection, { businessId: business.id, type: 'refund' })
  ).toMatchObject([{ amountCents: 1500 }]);
});

test('a new walk-in is added, pays cash and is checked in on one screen', async ({
  page,
  backend,
}) => {
  const { business, owner, session } = await createBookedClass(backend, 10 * MINUTE_MS, 1500);
  await openApp(page, owner, `/business/rosters/${session.id}`, business.id);

  await getButton(page, 'Book a client').click();
  await getField(page, 'Search name, email or phone').fill('Noé Nuevo');
  await getButton(page, 'Add client').click();
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await getButton(page, 'Book and check in').click();

  await expect(getText(page, 'Booked and checked in')).toBeVisible();
  expect(
    await backend.listDocuments(paymentCollection, { businessId: business.id, method: 'cash' })
  ).toMatchObject([{ clientName: 'Noé Nuevo', amountCents: 1500 }]);
});
