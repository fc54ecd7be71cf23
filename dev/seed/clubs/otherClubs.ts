import { buildAccount, buildHours, MONDAY_TO_FRIDAY, WEEKEND, type SampleClub } from './sampleClub';

export const OTHER_CLUBS: SampleClub[] = [
  {
    business: {
      id: 'seed-club-boxing',
      name: 'Chamberí Boxing',
      description:
        'Technique first, sparring if you want it. Gloves are on loan for your first month.',
      sports: ['boxing', 'strength'],
      address: 'Calle de Ponzano 51',
      lat: 40.4409,
      lng: -3.6992,
      openingHours: [
        ...buildHours([...MONDAY_TO_FRIDAY, 6], '07:00', '14:00'),
        ...buildHours(MONDAY_TO_FRIDAY, '17:00', '22:00'),
      ],
    },
    owner: buildAccount('ruben', 'Rubén Ortega'),
    photoVariants: [4],
    facilities: [],
    classes: [
      {
        activity: {
          id: 'seed-boxing',
          name: 'Boxing Basics',
          sport: 'boxing',
          durationMin: 60,
          capacity: 12,
          priceCents: 1400,
        },
        weekdaysByStartTime: { '11:00': [6], '19:00': MONDAY_TO_FRIDAY },
      },
      {
        activity: {
          id: 'seed-barbell',
          name: 'Barbell Strength',
          sport: 'strength',
          durationMin: 60,
          capacity: 8,
          priceCents: 1200,
        },
        weekdaysByStartTime: { '07:30': [1, 3, 5] },
      },
    ],
  },
  {
    business: {
      id: 'seed-club-without-payouts',
      name: 'Lavapiés Dance Collective',
      description:
        'A studio run by its dancers. Open practice is free, and classes are paid at the desk.',
      sports: ['dance'],
      address: 'Calle de Argumosa 11',
      lat: 40.4081,
      lng: -3.6989,
      openingHours: buildHours([2, 3, 4, 5, ...WEEKEND], '16:00', '23:00'),
      payoutsEnabled: false,
    },
    owner: buildAccount('noa', 'Noa Ferrer'),
    photoVariants: [5],
    facilities: [],
    classes: [
      {
        activity: {
          id: 'seed-salsa',
          name: 'Salsa',
          sport: 'dance',
          durationMin: 75,
          capacity: 20,
          priceCents: 900,
        },
        weekdaysByStartTime: { '20:00': [2, 3, 4, 5, 6] },
      },
      {
        activity: {
          id: 'seed-open-practice',
          name: 'Open Practice',
          sport: 'dance',
          durationMin: 120,
          capacity: 25,
          priceCents: 0,
        },
        weekdaysByStartTime: { '17:00': [3, ...WEEKEND] },
      },
    ],
  },
  {
    business: {
      id: 'seed-club-tennis',
      name: 'Chamartín Racket Club',
      description: 'A floodlit clay court that stays open past midnight on Fridays and Saturdays.',
      sports: ['tennis'],
      address: 'Avenida de Pío XII 90',
      lat: 40.4731,
      lng: -3.6733,
      openingHours: [
        ...buildHours([1, 2, 3, 4, 7], '08:00', '23:00'),
        ...buildHours([5, 6], '08:00', '01:00'),
      ],
    },
    owner: buildAccount('alvaro', 'Álvaro Prieto'),
    photoVariants: [2],
    facilities: [
      {
        id: 'seed-clay-court',
        name: 'Clay Court',
        sport: 'tennis',
        slotMinutes: 60,
        pricePerSlotCents: 1600,
      },
    ],
    classes: [
      {
        activity: {
          id: 'seed-tennis-clinic',
          name: 'Tennis Clinic',
          sport: 'tennis',
          durationMin: 60,
          capacity: 6,
          priceCents: 2000,
        },
        facilityId: 'seed-clay-court',
        weekdaysByStartTime: { '10:00': WEEKEND, '18:00': MONDAY_TO_FRIDAY },
      },
    ],
  },
  {
    business: {
      id: 'seed-club-seville',
      name: 'Triana Rowing',
      description: 'Coached outings on the Guadalquivir for every level.',
      sports: ['rowing'],
      address: 'Calle Betis 40',
      city: 'Sevilla',
      lat: 37.3833,
      lng: -6.0001,
    },
    owner: buildAccount('rocio', 'Rocío Vargas'),
    photoVariants: [3, 6],
    facilities: [],
    classes: [
      {
        activity: {
          id: 'seed-river-outing',
          name: 'River Outing',
          sport: 'rowing',
          durationMin: 90,
          capacity: 8,
          priceCents: 1600,
        },
        weekdaysByStartTime: { '09:00': WEEKEND, '17:30': MONDAY_TO_FRIDAY },
      },
    ],
  },
];
