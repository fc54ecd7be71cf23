import type { Sport } from '@/domain/core/sports';
import { normalizeTitle } from '@/domain/imports/columns';

/** The numbers are the activity types in Strava's older GPX files. */
const SPORT_PATTERNS: [Sport, RegExp][] = [
  ['running', /^9$|\brun|jog|treadmill|carrera|correr|corrida|course a pied|\blauf/],
  ['cycling', /^1$|cycl|\bride|bik(e|ing)|spinning|mtb|bici|ciclismo|velo|radfahr/],
  ['hiking', /^4$|hik(e|ing)|trek|senderismo|randonnee|wander/],
  ['walking', /^10$|^walk|(morning|lunch|afternoon|evening) walk|camina|paseo|marche\b/],
  ['swimming', /^16$|swim|natac|natation|schwimm/],
  ['rowing', /rowing|^remo\b|aviron|rudern/],
  ['skiing', /^[237]$|\bski(ing)?$|esqui/],
];

export function inferSport(text: string): Sport | undefined {
  const normalizedText = normalizeTitle(text);
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0];
}
