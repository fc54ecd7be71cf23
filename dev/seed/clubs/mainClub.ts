import { MAIN_BUSINESS_ID, TEST_LOGINS } from '@/dev/seed/logins';
import { buildAccount, buildHours, MONDAY_TO_FRIDAY, WEEKEND, type SampleClub } from './sampleClub';

const padelCoach = buildAccount('diego', 'Diego Salas');
const fitnessCoach = buildAccount('carla', 'Carla Benítez');

export const MAIN_CLUB_COACHES = [padelCoach, fitnessCoach];

export const MAIN_CLUB: SampleClub = {
  business: {
    id: MAIN_BUSINESS_ID,
    name: 'Retiro Studio & Padel',
    description:
      'A neighbourhood studio beside the park, with small classes from sunrise to evening and two covered padel courts. Mats, rackets and towels are included.',
    sports: ['yoga', 'pilates', 'functional', 'padel', 'running'],
    address: 'Calle de Ibiza 24',
    lat: 40.4183,
    lng: -3.6752,
    openingHours: [
      ...buildHours(MONDAY_TO_FRIDAY, '07:00', '23:30'),
      ...buildHours(WEEKEND, '08:30', '22:00'),
    ],
  },
  owner: TEST_LOGINS.owner,
  photoVariants: [2, 5, 1],
  facilities: [
    {
      id: 'seed-court-1',
      name: 'Court 1',
      sport: 'padel',
      slotMinutes: 90,
      pricePerSlotCents: 2400,
    },
    {
      id: 'seed-court-2',
      name: 'Court 2',
      sport: 'padel',
      slotMinutes: 90,
      pricePerSlotCents: 2000,
    },
  ],
  classes: [
    {
      activity: {
        id: 'seed-yoga',
        name: 'Vinyasa Yoga',
        sport: 'yoga',
        durationMin: 60,
        capacity: 14,
        priceCents: 1200,
      },
      instructor: TEST_LOGINS.instructor,
      weekdaysByStartTime: { '08:00': [1, 3, 5], '10:00': WEEKEND, '19:30': [2, 4] },
    },
    {
      activity: {
        id: 'seed-pilates',
        name: 'Reformer Pilates',
        sport: 'pilates',
        durationMin: 50,
        capacity: 6,
        priceCents: 1800,
      },
      instructor: TEST_LOGINS.instructor,
      weekdaysByStartTime: { '09:30': [2, 4], '18:00': [1, 3, 5] },
    },
    {
      activity: {
        id: 'seed-circuit',
        name: 'Circuit Training',
        sport: 'functional',
        durationMin: 45,
        capacity: 16,
        priceCents: 1000,
      },
      instructor: fitnessCoach,
      weekdaysByStartTime: { '12:00': [6], '14:15': MONDAY_TO_FRIDAY, '20:30': [1, 3] },
    },
    {
      activity: {
        id: 'seed-padel-lesson',
        name: 'Padel Lesson',
        sport: 'padel',
        durationMin: 90,
        capacity: 4,
        priceCents: 1500,
      },
      instructor: padelCoach,
      facilityId: 'seed-court-1',
      weekdaysByStartTime: { '11:30': [7], '17:30': [2, 4], '19:00': [5] },
    },
    {
      activity: {
        id: 'seed-run-club',
        name: 'Run Club',
        sport: 'running',
        durationMin: 60,
        capacity: 20,
        priceCents: 0,
      },
      instructor: fitnessCoach,
      weekdaysByStartTime: { '07:15': [2, 4], '09:00': [6], '18:00': [7] },
    },
  ],
};
