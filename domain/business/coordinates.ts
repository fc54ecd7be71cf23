import { distanceBetween } from 'geofire-common';
import type { z } from 'zod';
import { businessSchema } from './schemas';

export const coordinatesSchema = businessSchema.pick({ lat: true, lng: true });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** In order of preference: a Google Maps link holds the place (`!3d`) and the viewport (`@`). */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|ll|query|coordinate|destination)=(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)/i,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:@|geo:)(-?[\d.]+),(-?[\d.]+)/,
  /#map=\d+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?')?(?: ?(${NUMBER}) ?")?)?`;
/** O is west in Spanish. */
const ANGLE_PAIR = new RegExp(`^${ANGLE} ?([NS]?)[ ,;/]+${ANGLE} ?([EWO]?)$`);
const GROUPS_PER_ANGLE = 5;
const SINGLE_NUMBER = new RegExp(`^[+-]?${NUMBER}$`);

function normalizeNotation(text: string): string {
  return text
    .toUpperCase()
    .replace(/\b(LAT|LON|LNG)[A-Z]*\s*[:=]?|[()[\]]/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^([NS]) ?(.+?)[ ,;]+([EWO]) ?(.+)$/, '$2$1 $4$3');
}

function convertAngle(groups: (string | undefined)[]): number {
  const [sign, degrees, minutes, seconds, hemisphere = ''] = groups;
  const toNumber = (text = '0'): number => Number(text.replace(',', '.'));
  const magnitude = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  const isNegative = sign === '-' || ['S', 'W', 'O'].includes(hemisphere);
  return isNegative ? -magnitude : magnitude;
}

function parseMapLink(text: string): Coordinates | null {
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { lat: Number(match[1]), lng: Number(match[2]) };
  }
  return null;
}

function parseAnglePair(text: string): Coordinates | null {
  const normalizedText = normalizeNotation(text);
  const groups = ANGLE_PAIR.exec(normalizedText)?.slice(1);
  // "40,41" is one number with a decimal comma, not a pair.
  if (!groups || SINGLE_NUMBER.test(normalizedText)) return null;
  return { lat: convertAngle(groups), lng: convertAngle(groups.slice(GROUPS_PER_ANGLE)) };
}

/** Parses decimal degrees, degrees with minutes and seconds, or a map link. Latitude comes first. */
export function parseCoordinates(text: string): Coordinates | null {
  return coordinatesSchema.safeParse(parseMapLink(text) ?? parseAnglePair(text)).data ?? null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}
