import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createActivity, createSession } from '@/dev/fixtures/catalogue';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { publishClassContract } from '@/domain/catalogue/contracts';
import { suggestNewClass } from '@/domain/catalogue/planClass';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { addToDate, getWeekday, toLocalDate, toTimestamp } from '@/domain/core/time';
import { openApp } from './support/app';
import { getButton, getField, getSheet, getText } from './support/locators';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

const TIME_ZONE = 'Europe/Madrid';
const DATE = addToDate(toLocalDate(Date.now(), TIME_ZONE), { days: 3 });
const STARTS_AT = toTimestamp(DATE, '10:00', TIME_ZONE);
const TIMETABLE_PATH = `/business/timetable?date=${DATE}`;

function getEditorPath(session) {
  return `/business/timetable/session?sessionId=${session.id}`;
}

test('a new club adds an activity and publishes it as a weekly class', async ({
  page,
  backend,
}) => {
  const { business, owner } = await createClub(backend);
  await openApp(page, owner, '/business/timetable', business.id);

  await getButton(page, 'Add a session').click();
  await getButton(page, 'New activity').click();
  await getField(page, 'Name').fill('Sunrise Flow');
  await getField(page, 'Price per seat').fill('0');
  await getButton(page, 'Save').click();
  await getField(page, 'Date').fill(DATE);
  await getField(page, 'Start time').fill('07:30');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await getButton(page, 'Publish').click();
  await expect(getText(page, '13 sessions published')).toBeVisible();
  await getButton(page, 'Next week').click();

  await expect(getButton(page, '07:30 08:30 Sunrise Flow 0/12')).toBeVisible();
});

test('moving a booked session first shows who is affected', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const session = await createSession(backend, business.id, { startsAt: STARTS_AT });
  await createBooking(backend, await createAccount(backend, { displayName: 'Lucía Gil' }), session);
  await openApp(page, owner, getEditorPath(session), business.id);

  await getField(page, 'Start time').fill('11:30');
  await getButton(page, 'Save').click();
  await expect(getText(getSheet(page, 'Move this session?'), 'Lucía Gil')).toBeVisible();
  await auditSheet(page, 'Move this session?');
  await getButton(page, 'Move session').click();

  await expect(getText(page, 'Session saved')).toBeVisible();
  expect(await backend.findDocument(sessionCollection, session.id)).toMatchObject({
    startsAt: toTimestamp(DATE, '11:30', TIME_ZONE),
  });
});

test('cancelling "this and following" keeps the earlier session', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const businessId = business.id;
  const activity = await createActivity(backend, businessId);
  await backend.call(owner, publishClassContract, {
    ...suggestNewClass(activity, DATE, TIME_ZONE, Date.now()),
    businessId,
    recurrence: { weekdays: [getWeekday(DATE)], lastDate: addToDate(DATE, { weeks: 2 }) },
  });
  const [secondSession] = await backend.listDocuments(sessionCollection, {
    businessId,
    seriesIndex: 1,
  });
  await openApp(page, owner, getEditorPath(secondSession), businessId);

  await page.getByRole('radio', { name: 'This and following' }).click();
  await getButton(page, 'Cancel this and following').click();
  await getButton(page, 'Cancel 2 sessions').click();

  await expect(getText(page, '2 sessions cancelled')).toBeVisible();
  expect(
    await backend.listDocuments(sessionCollection, { businessId, status: 'scheduled' })
  ).toMatchObject([{ seriesIndex: 0 }]);
});

test('choosing a substitute who teaches at the same time shows a warning', async ({
  page,
  backend,
}) => {
  const { business, owner } = await createClub(backend);
  await createSession(backend, business.id, {
    name: 'Spinning',
    startsAt: STARTS_AT,
    instructorId: owner.userId,
    instructorName: owner.displayName,
  });
  const session = await createSession(backend, business.id, {
    startsAt: STARTS_AT,
    instructorName: '',
  });
  await openApp(page, owner, getEditorPath(session), business.id);
  await expect(getText(page, /instructor is no longer on your staff/)).toBeVisible();

  await getButton(page, 'Instructor: No instructor').click();
  await page.getByRole('radio', { name: owner.displayName }).click();

  await expect(getText(page, /Sample owner also teaches Spinning/)).toBeVisible();
});

test('an instructor sees only their own classes, and cannot add one', async ({ page, backend }) => {
  const { business } = await createClub(backend);
  const instructor = await createStaffAccount(backend, business.id, 'instructor');
  await createSession(backend, business.id, {
    name: 'Pilates',
    startsAt: STARTS_AT,
    instructorId: instructor.userId,
  });
  await createSession(backend, business.id, { name: 'Spinning', startsAt: STARTS_AT });
  await page.setViewportSize({ width: 1280, height: 800 });

  await openApp(page, instructor, TIMETABLE_PATH, business.id);

  await expect(getButton(page, /^Pilates/)).toBeVisible();
  await expect(getButton(page, /^Spinning/)).toHaveCount(0);
  await expect(getButton(page, 'New session')).toHaveCount(0);
});

test("saving a session keeps a colleague's simultaneous change", async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const session = await createSession(backend, business.id, { startsAt: STARTS_AT });
  await openApp(page, owner, getEditorPath(session), business.id);
  await getField(page, 'Start time').fill('11:30');

  await insertDocument(backend, sessionCollection, { ...session, capacity: 20 });
  await expect(getField(page, 'Seats')).toHaveValue('20');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Session saved')).toBeVisible();
  expect(await backend.findDocument(sessionCollection, session.id)).toMatchObject({
    startsAt: toTimestamp(DATE, '11:30', TIME_ZONE),
    capacity: 20,
  });
});
