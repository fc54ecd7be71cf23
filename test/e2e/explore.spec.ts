import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { WEEKDAYS } from '@/domain/core/time';
import { openApp } from './support/app';
import { getButton, getField, getText } from './support/locators';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

// Flows share one database, so each search has a city of its own, and its clubs have fixed IDs.
const CADIZ = { lat: 36.53, lng: -6.29 };
const OVIEDO = { lat: 43.36, lng: -5.85 };
const ALWAYS_OPEN = WEEKDAYS.map((weekday) => ({ weekday, opensAt: '00:00', closesAt: '00:00' }));

function createNamedClub(backend, name, overrides) {
  return createClub(backend, { id: name.replaceAll(' ', '-'), name, ...overrides });
}

test(
  'with location denied, the city search lists the clubs of that city',
  { tag: '@acceptance-12' },
  async ({ page, context, backend }) => {
    await createNamedClub(backend, 'Caleta Swim', CADIZ);
    await createNamedClub(backend, 'Teruel Climbing', { lat: 40.34, lng: -1.11 });
    // Chromium denies every permission that is not in the granted list.
    await context.grantPermissions([]);
    await openApp(page, await createAccount(backend), '/explore');
    await expect(getText(page, /We don't have your location/)).toBeVisible();

    await getField(page, 'Search for a city').fill('cadiz');
    await getButton(page, 'Cádiz Spain').click();

    await expect(getText(page, 'Caleta Swim')).toBeVisible();
    await expect(getText(page, 'Teruel Climbing')).toHaveCount(0);
  }
);

test('each filter narrows the clubs around the device', async ({ page, context, backend }) => {
  const matchingClub = { ...OVIEDO, sports: ['padel'], openingHours: ALWAYS_OPEN };
  await createNamedClub(backend, 'Oviedo Padel', matchingClub);
  await createNamedClub(backend, 'Oviedo Yoga', { ...matchingClub, sports: ['yoga'] });
  await createNamedClub(backend, 'Oviedo Outskirts', { ...matchingClub, lat: OVIEDO.lat + 0.1 });
  await createNamedClub(backend, 'Oviedo Closed', { ...matchingClub, openingHours: [] });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: OVIEDO.lat, longitude: OVIEDO.lng });
  await openApp(page, await createAccount(backend), '/explore');
  const clubNames = getText(page, /^Oviedo /);
  await expect(clubNames).toHaveCount(4);

  await getButton(page, 'Sport: All sports').click();
  await auditSheet(page, 'Sport');
  await page.getByRole('radio', { name: 'Padel' }).click();
  await expect(clubNames).toHaveCount(3);
  await getButton(page, 'Distance: 25 km').click();
  await page.getByRole('radio', { name: '10 km' }).click();
  await expect(clubNames).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Open now' }).click();

  await expect(clubNames).toHaveText(['Oviedo Padel']);
});

test('the business page counts seats live', async ({ page, backend }) => {
  const { business } = await createClub(backend);
  const session = await createSession(backend, business.id, { capacity: 1 });
  await openApp(page, await createAccount(backend), `/clubs/${business.id}`);
  await expect(getButton(page, /Morning Yoga.*1 seat left Free Book$/)).toBeVisible();

  await createBooking(backend, await createAccount(backend), session);

  await expect(getButton(page, /Morning Yoga.*Full Free Waitlist$/)).toBeVisible();
});
