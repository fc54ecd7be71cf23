import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { bookingCollection } from '@/domain/bookings/schemas';
import { HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import { workoutLogCollection } from '@/domain/train/schemas';
import { createClubWithSession, listRefunds } from '@/test/support/bookings';
import { openApp } from './support/app';
import { getButton, getSheet, getText } from './support/locators';
import { blockServer } from './support/network';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

async function openHomeWithBooking(page, backend, startsInMs) {
  const startsAt = Date.now() + startsInMs;
  const { session } = await createClubWithSession(backend, { priceCents: 1500, startsAt });
  const account = await createAccount(backend);
  const booking = await createBooking(backend, account, session);
  await openApp(page, account);
  await expect(getButton(page, /Morning Yoga/)).toBeVisible();
  return booking;
}

test(
  'cancelling a card booking 24 hours ahead records a refund',
  { tag: '@acceptance-5' },
  async ({ page, backend }) => {
    const booking = await openHomeWithBooking(page, backend, 24 * HOUR_MS);
    await getButton(page, 'My bookings').click();
    await getButton(page, /Morning Yoga/).click();

    await getButton(page, 'Cancel booking').click();
    const sheet = getSheet(page, 'Cancel this booking?');
    await expect(sheet).toContainText('€15.00 goes back to your card.');
    await auditSheet(page, 'Cancel this booking?');
    await getButton(sheet, 'Cancel booking').click();

    await expect(getText(page, 'Cancelled')).toBeVisible();
    expect(await listRefunds(backend, booking)).toMatchObject([{ amountCents: 1500 }]);
  }
);

test(
  'cancelling 2 hours ahead warns that there is no refund, and returns nothing',
  { tag: '@acceptance-6' },
  async ({ page, backend }) => {
    const booking = await openHomeWithBooking(page, backend, 2 * HOUR_MS);
    await getButton(page, /Morning Yoga/).click();

    await getButton(page, 'Cancel booking').click();
    const sheet = getSheet(page, 'Cancel with no refund?');
    await expect(sheet).toContainText("You won't get your €15.00 back.");
    await getButton(sheet, 'Cancel with no refund').click();

    await expect(getText(page, 'Cancelled')).toBeVisible();
    expect(await listRefunds(backend, booking)).toEqual([]);
  }
);

test('the QR code opens from a cold start without a server', async ({ page, backend }) => {
  await openHomeWithBooking(page, backend, 2 * HOUR_MS);
  await blockServer(page.context());

  await page.reload();
  await getButton(page, /Morning Yoga/).click();

  await expect(page.getByRole('img', { name: 'QR code for check-in' })).toBeVisible();
});

test('a reminder appears an hour before the start', async ({ page, backend }) => {
  await page.clock.install();
  await openHomeWithBooking(page, backend, HOUR_MS + 5 * MINUTE_MS);

  await page.clock.fastForward(5 * MINUTE_MS);

  await expect(page.getByRole('status')).toContainText('Morning Yoga starts at');
});

test('an attended class is added to the training history once', async ({ page, backend }) => {
  const booking = await openHomeWithBooking(page, backend, 10 * MINUTE_MS);
  const checkIn = { status: 'checked_in', checkedInAt: Date.now() };
  await insertDocument(backend, bookingCollection, { ...booking, ...checkIn });

  await getButton(page, 'Add Morning Yoga to training history').click();

  await expect(getButton(page, 'Add Morning Yoga to training history')).toBeHidden();
  await expect
    .poll(() => backend.listDocuments(workoutLogCollection, { userId: booking.userId }))
    .toMatchObject([{ name: 'Morning Yoga', sportType: 'yoga', durationMin: 60 }]);
});
