import { parseDecimal } from '@/domain/core/numbers';
import { RowError } from '@/domain/imports/rowProblem';
import type { Cell } from '@/domain/imports/rows';
import { readCount } from '@/domain/imports/quantities';

const CLOCK_DURATION = /^(?:(\d+):)?(\d+):(\d{2})$/;
/** In the Turkish "1s 4d", s and d are hours and minutes. */
const TURKISH_DURATION = /^(?:(\d+) ?sa?\.? )?(\d+) ?dk?\.?$/i;
const DURATION_PART = /(\d+(?:[.,]\d+)?)\s*([^\d\s]*)/g;

const SECONDS_PER_UNIT: [unitPattern: RegExp, seconds: number][] = [
  [/^(d|days?|j|tage?|д|天|日)\.?$/, 86_400],
  [/^(h|st|t|u|or|godz|sa\b|saat|ч|г|小|时|時|시)/, 3600],
  [/^(m|dk|м|хв|分|분)/, 60],
  [/^(s|с|秒|초)/, 1],
];

/** Reads "1h 4m", "1 Std. 4 Min." or "1小时4分钟". */
function readWordedDuration(cell: Cell): number {
  if (!/^\d/.test(cell.text)) throw new RowError('invalid_value', cell);
  let totalSeconds = 0;
  for (const [, amount = '', unit = ''] of cell.text.toLowerCase().matchAll(DURATION_PART)) {
    const unitSeconds = SECONDS_PER_UNIT.find(([pattern]) => pattern.test(unit))?.[1];
    if (!unitSeconds) throw new RowError('unknown_unit', cell);
    totalSeconds += (parseDecimal(amount) ?? 0) * unitSeconds;
  }
  return Math.round(totalSeconds);
}

/** Reads a duration in seconds. A bare number is seconds, unless its column is titled minutes. */
export function readDuration(cell: Cell): number | null {
  const [match, hours = 0, minutes, seconds = 0] =
    CLOCK_DURATION.exec(cell.text) ?? TURKISH_DURATION.exec(cell.text) ?? [];
  if (match) return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  if (/[^\d\s.,e+-]/i.test(cell.text.normalize('NFKC'))) return readWordedDuration(cell);

  const amount = readCount(cell);
  if (amount === null) return null;
  return Math.round(/[\s(_[]min/i.test(cell.column) ? amount * 60 : amount);
}
