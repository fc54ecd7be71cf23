import { partition } from 'es-toolkit/array';
import { DateTime } from 'luxon';
import { normalizeText } from '@/domain/core/text';

const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);
const SPREADSHEET_SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;
const SECONDS_PER_DAY = 86_400;

const CLOCK_TIME = /(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,](\d+))?)?/;
/** Danish and Finnish write 18.05 for 18:05. It follows the year, unlike a day and month. */
const DOTTED_TIME = /(\d{4}.{0,10} \d{1,2})\.(\d{2})(?:\.(\d{2}))?(?= |$)/;
const TRAILING_OFFSET = /(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d{1,2}):?(\d{2})?)$/;
const BEFORE_NOON = /(?:^|[\d\s])(?:a\.? ?m|vorm|fm|oo)\b|π\.μ|上午|早上|清晨|凌晨|午前|오전/;
const AFTER_NOON = /(?:^|[\d\s])(?:p\.? ?m|nachm|em$|os)\b|μ\.μ|下午|中午|傍晚|晚上|午後|오후/;
const NUMBERED_MONTH = /(\d{1,2}) ?[月월]/;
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

function replaceDottedTime(text: string): string {
  return text.replace(
    DOTTED_TIME,
    (_match, prefix: string, minutes: string, seconds = '00') => `${prefix}:${minutes}:${seconds}`
  );
}

/** Lists a date with a marked month, such as "3 2月 2027", as year, month and day. */
function listCalendarNumbers(calendarText: string): string[] {
  const month = NUMBERED_MONTH.exec(calendarText)?.[1];
  const numbers = calendarText.replace(NUMBERED_MONTH, ' ').match(/\d+/g) ?? [];
  if (!month) return numbers;
  const [years, days] = partition(numbers, (digits) => digits.length === 4);
  return years.length === 1 ? [...years, month, ...days] : [];
}

export function splitDate(dateText: string): DateParts {
  const text = replaceDottedTime(normalizeText(expandSerialDate(dateText)).normalize('NFKC'));
  const offset = CLOCK_TIME.test(text) ? TRAILING_OFFSET.exec(text) : null;
  const calendarText = text.slice(0, offset?.index).replace(CLOCK_TIME, ' ');
  return {
    numbers: listCalendarNumbers(calendarText),
    words: calendarText.match(WORD) ?? [],
    hasPeriods: /\d\. ?\d+\./.test(calendarText),
    time: parseTime(text),
    utcOffsetMinutes: offset && parseOffsetMinutes(offset),
  };
}
