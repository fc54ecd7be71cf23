import { z } from 'zod';

export const SPORTS = [
  'strength',
  'running',
  'cycling',
  'swimming',
  'walking',
  'hiking',
  'rowing',
  'functional',
  'yoga',
  'pilates',
  'dance',
  'boxing',
  'martialArts',
  'climbing',
  'padel',
  'tennis',
  'football',
  'basketball',
  'volleyball',
  'skiing',
  'other',
] as const;

export const sportSchema = z.enum(SPORTS);
export type Sport = z.infer<typeof sportSchema>;
