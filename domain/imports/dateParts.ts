import { DateTime } from 'luxon';
import { normalizeText } from '@/domain/core/text';

const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);
const SPREADSHEET_SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;
const SECONDS_PER_DAY = 86_400;

const CLOCK_TIME = /(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,](\d+))?)?/;
const TRAILING_OFFSET = /(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d{1,2}):?(\d{2})?)$/;
const BEFORE_NOON = /(?:^|[\d\s])a\.? ?m\b|上午|午前|오전/;
const AFTER_NOON = /(?:^|[\d\s])p\.? ?m\b|下午|午後|오후/;
const WORD = /[^\d\s.,/'-]{3,}/g;

/** The components of a written date, before their order and language are known. */
export interface DateParts {
  /** The digit groups outside the time of day. */
  numbers: string[];
  words: string[];
  /** Dates written with periods, such as 3.2.2027, always start with the day. */
  hasPeriods: boolean;
  time: { hour: number; minute: number; second: number; millisecond: number };
  utcOffsetMinutes: number | null;
}

function parseTime(text: string): DateParts['time'] {
  const [, hours = '0', minutes = '0', seconds = '0', fraction = '0'] = CLOCK_TIME.exec(text) ?? [];
  let hour = Number(hours);
  if (BEFORE_NOON.test(text)) hour %= 12;
  if (AFTER_NOON.test(text)) hour = (hour % 12) + 12;
  const millisecond = Number(fraction.padEnd(3, '0').slice(0, 3));
  return { hour, minute: Number(minutes), second: Number(seconds), millisecond };
}

function parseOffsetMinutes([, sign, hours = '0', minutes = '0']: RegExpExecArray): number {
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** A spreadsheet that has lost a cell's format writes its date as a count of days. */
function expandSerialDate(text: string): string {
  if (!SPREADSHEET_SERIAL.test(text)) return text;
  const seconds = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
  return SPREADSHEET_EPOCH.plus({ seconds }).toISO({ includeOffset: false }) ?? text;
}

export function splitDate(dateText: string): DateParts {
  const text = normalizeText(expandSerialDate(dateText)).normalize('NFKC');
  const offset = CLOCK_TIME.test(text) ? TRAILING_OFFSET.exec(text) : null;
  const calendarText = text.slice(0, offset?.index).replace(CLOCK_TIME, ' ');
  return {
    numbers: calendarText.match(/\d+/g) ?? [],
    words: calendarText.match(WORD) ?? [],
    hasPeriods: /\d\. ?\d+\./.test(calendarText),
    time: parseTime(text),
    utcOffsetMinutes: offset && parseOffsetMinutes(offset),
  };
}
