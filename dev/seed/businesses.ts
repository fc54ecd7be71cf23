import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { createActivity, createFacility } from '@/dev/fixtures/catalogue';
import { createImage } from '@/dev/fixtures/images';
import { insertDocuments } from '@/dev/fixtures/insertDocuments';
import { addStaffMember } from '@/dev/fixtures/staff';
import { seriesCollection, sessionCollection, type Series } from '@/domain/catalogue/schemas';
import { expandSeries, getHorizonDate } from '@/domain/catalogue/series';
import { addToDate, getCalendarRange, toLocalDate } from '@/domain/core/time';
import type { Ports } from '@/functions/core/ports';
import { MAIN_CLUB, MAIN_CLUB_COACHES } from './clubs/mainClub';
import { OTHER_CLUBS } from './clubs/otherClubs';
import type { SampleClass, SampleClub } from './clubs/sampleClub';
import { MAIN_BUSINESS_ID, TEST_LOGINS } from './logins';

const HISTORY_WEEKS = 2;

function buildSampleSeries(club: SampleClub, sampleClass: SampleClass, today: string): Series[] {
  const { activity, instructor = club.owner, facilityId = null } = sampleClass;
  const firstMonday = getCalendarRange(addToDate(today, { weeks: -HISTORY_WEEKS }), 'week').from;
  return Object.entries(sampleClass.weekdaysByStartTime).flatMap(([startTime, weekdays]) =>
    weekdays.map((weekday) => ({
      id: `${activity.id}-${weekday}-${startTime.replace(':', '')}`,
      businessId: club.business.id,
      activityId: activity.id,
      facilityId,
      instructorId: instructor.userId,
      instructorName: instructor.displayName,
      startTime,
      durationMin: activity.durationMin,
      capacity: activity.capacity,
      nextDate: addToDate(firstMonday, { days: weekday - 1 }),
      nextIndex: 0,
      lastIndex: null,
    }))
  );
}

async function seedClub(ports: Ports, club: SampleClub): Promise<void> {
  const parent = { parentType: 'business', parentId: club.business.id } as const;
  const photos = await Promise.all(
    club.photoVariants.map((variant) => createImage(ports, parent, variant))
  );
  const { business } = await createClub(ports, { ...club.business, photos }, club.owner);
  const today = toLocalDate(ports.clock.now(), business.timeZone);
  for (const facility of club.facilities) await createFacility(ports, business.id, facility);

  for (const sampleClass of club.classes) {
    const activity = await createActivity(ports, business.id, sampleClass.activity);
    const expansions = buildSampleSeries(club, sampleClass, today).map((series) =>
      expandSeries(series, activity, business, getHorizonDate(today))
    );
    const allSeries = expansions.map(({ series }) => series);
    const allSessions = expansions.flatMap(({ sessions }) => sessions);
    await insertDocuments(ports, seriesCollection, allSeries);
    await insertDocuments(ports, sessionCollection, allSessions);
  }
}

export async function seedBusinesses(ports: Ports): Promise<void> {
  const newAccounts = [...MAIN_CLUB_COACHES, ...OTHER_CLUBS.map((club) => club.owner)];
  await Promise.all(newAccounts.map((account) => createAccount(ports, account)));
  await Promise.all([MAIN_CLUB, ...OTHER_CLUBS].map((club) => seedClub(ports, club)));

  await addStaffMember(ports, MAIN_BUSINESS_ID, TEST_LOGINS.manager, 'manager');
  for (const instructor of [TEST_LOGINS.instructor, ...MAIN_CLUB_COACHES]) {
    await addStaffMember(ports, MAIN_BUSINESS_ID, instructor, 'instructor');
  }
}
