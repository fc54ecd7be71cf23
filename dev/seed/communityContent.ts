import type { Group } from '@/domain/community/schemas';

// A person is an index: 0 is the member login, and the rest are the main club's regulars.

export interface SeedPost {
  author: number;
  ageHours: number;
  text: string;
  pictureVariants?: number[];
  likers?: number[];
  comments?: [author: number, text: string][];
  reporters?: number[];
}

export interface SeedGroup extends Pick<Group, 'name' | 'description' | 'visibility'> {
  owner: number;
  members: number[];
  requesters?: number[];
  posts: SeedPost[];
}

export const FOLLOWEES = [1, 2, 3, 4, 5, 6];

export const STORIES = [
  { author: 1, ageHours: 3, pictureVariant: 6, caption: 'Worth the 6 am alarm' },
  { author: 1, ageHours: 1, pictureVariant: 1, caption: 'And intervals after work' },
  { author: 2, ageHours: 5, pictureVariant: 2, caption: 'We need a fourth for tonight' },
  { author: 4, ageHours: 9, pictureVariant: 3, caption: 'A lane to myself' },
];

export const POSTS: SeedPost[] = [
  {
    author: 1,
    ageHours: 2,
    text: '14 km in the sierra before breakfast. My legs are gone, but look at that sunrise.',
    pictureVariants: [0],
    likers: [0, 2, 3, 5, 7],
    comments: [
      [2, 'Which trail is that? I need it for Sunday.'],
      [1, 'The ridge loop from the car park. Take water, there is none on the way.'],
    ],
  },
  {
    author: 0,
    ageHours: 20,
    text: 'First unassisted pull-up today, after four months of negatives.',
    likers: [1, 2, 4, 6],
    comments: [[4, 'Huge! The second one comes much faster.']],
  },
  {
    author: 4,
    ageHours: 30,
    text: 'Triathlon block, week three: hills, track and far too many lengths.',
    pictureVariants: [12, 1, 3],
    likers: [1, 3],
  },
  {
    author: 5,
    ageHours: 75,
    text: 'A rest day is training too. That is my story and I am sticking to it.',
  },
  {
    author: 12,
    ageHours: 6,
    text: 'Lose 10 kg in 10 days with my secret tea. Message me for a discount code!',
    reporters: [1, 2, 3],
  },
];

export const GROUPS: SeedGroup[] = [
  {
    name: 'Retiro Runners',
    description: 'Easy laps on Tuesdays, long runs on Sundays. Nobody is left behind.',
    visibility: 'public',
    owner: 3,
    members: [0, 1, 4, 7, 8, 9],
    posts: [
      {
        author: 3,
        ageHours: 4,
        text: 'Sunday: 12 km at a chatting pace. We meet at the lake at 9:00, coffee afterwards.',
        likers: [1, 7, 8],
        comments: [[8, 'Count me in.']],
      },
      { author: 7, ageHours: 50, text: '8 × 400 m, all under 90 seconds.', pictureVariants: [1] },
    ],
  },
  {
    name: 'Early Lifters',
    description: 'The 7 am barbell crew.',
    visibility: 'private',
    owner: 0,
    members: [5, 6],
    requesters: [9, 10],
    posts: [{ author: 6, ageHours: 26, text: 'Can anyone spot me on Friday?', likers: [0] }],
  },
  {
    name: 'Pádel Madrid',
    description: 'Find a partner or a fourth, at any level.',
    visibility: 'public',
    owner: 2,
    members: [8, 10, 11],
    posts: [
      { author: 10, ageHours: 8, text: 'Court 2 has been resurfaced.', pictureVariants: [2] },
    ],
  },
  {
    name: 'Masters Swim Squad',
    description: 'Sets and lifts to the galas, for squad members.',
    visibility: 'private',
    owner: 4,
    members: [11],
    posts: [{ author: 4, ageHours: 12, text: 'Thursday: 10 × 100 m on 1:45.' }],
  },
];
