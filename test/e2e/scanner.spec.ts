import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { bookingCollection } from '@/domain/bookings/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import { openApp } from './support/app';
import { fakeCameraOptions, showToCamera } from './support/fakeCamera';
import { getButton, getSheet, getText } from './support/locators';
import { expect, test } from './support/test';

test.use(fakeCameraOptions);

test(
  "an instructor scans the code on a member's screen, twice",
  { tag: '@acceptance-7' },
  async ({ page, backend, openDevice }) => {
    const { business } = await createClub(backend);
    const instructor = await createStaffAccount(backend, business.id, 'instructor');
    const session = await createSession(backend, business.id, {
      startsAt: Date.now() + 10 * MINUTE_MS,
      instructorId: instructor.userId,
    });
    const member = await createAccount(backend, { displayName: 'Lucía Ejemplo' });
    const booking = await createBooking(backend, member, session);
    const memberPage = await openDevice();
    await openApp(memberPage, member, `/bookings/${booking.id}`);
    await showToCamera(memberPage.getByRole('img', { name: 'QR code for check-in' }));

    await openApp(page, instructor, '/business/check-in', business.id);

    const sheet = getSheet(page, 'Check-in');
    await expect(getText(sheet, 'Checked in')).toBeVisible();
    await expect(getText(sheet, 'Lucía Ejemplo')).toBeVisible();
    expect(await backend.findDocument(bookingCollection, booking.id)).toMatchObject({
      status: 'checked_in',
    });

    await getButton(sheet, 'Scan the next code').click();
    await expect(getText(sheet, 'Already checked in')).toBeVisible();
  }
);
