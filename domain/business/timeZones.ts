import { IANAZone } from 'luxon';
import { matchesSearch } from '@/domain/core/text';

const MAX_RESULT_COUNT = 6;

const SUGGESTED_TIME_ZONES = [
  'Europe/Madrid',
  'Atlantic/Canary',
  'Europe/Lisbon',
  'Europe/London',
  'Europe/Athens',
];

/** "America/New_York" becomes "New York (America)". */
export function formatTimeZone(timeZone: string): string {
  const [area = '', ...locations] = timeZone.replaceAll('_', ' ').split('/');
  return locations.length === 0 ? area : `${locations.at(-1)} (${area})`;
}

/** Ranks `currentZone` first, and omits zones that this device's time zone database lacks. */
export function searchTimeZones(
  timeZones: string[],
  currentZone: string,
  searchText: string,
  getLabel: (timeZone: string) => string
): string[] {
  const otherZones = searchText.trim() === '' ? [] : timeZones;
  return [...new Set([currentZone, ...SUGGESTED_TIME_ZONES, ...otherZones])]
    .filter((timeZone) => matchesSearch(`${timeZone} ${getLabel(timeZone)}`, searchText))
    .slice(0, MAX_RESULT_COUNT)
    .filter((timeZone) => IANAZone.create(timeZone).isValid);
}
