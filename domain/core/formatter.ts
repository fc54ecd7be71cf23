import { DateTime } from 'luxon';
import type { Locale } from './locale';
import { DEVICE_TIME_ZONE, toDateTime, type DateRange } from './time';
import {
  DISTANCE_UNITS,
  toDisplayDistance,
  toDisplayWeight,
  WEIGHT_UNITS,
  type UnitSystem,
} from './units';

export const INTL_LOCALES: Record<Locale, string> = { en: 'en-GB', es: 'es-ES' };

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Formats values for one language and unit system. `timeZone` defaults to the device's. */
export interface Formatter {
  formatNumber(value: number): string;
  /** Without digit grouping, for the text of an input. */
  formatEditableNumber(value: number): string;
  formatPercent(ratio: number): string;
  formatMoney(cents: number): string;
  formatWeight(kilograms: number): string;
  formatDistance(kilometers: number): string;
  formatDate(localDate: string, style?: DateStyle): string;
  formatDateRange(range: DateRange): string;
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  formatTime(timestamp: number, timeZone?: string): string;
  formatDateTime(timestamp: number, timeZone?: string): string;
}

function createFormatter(language: Locale, units: UnitSystem): Formatter {
  const locale = INTL_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const editableFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 3,
    useGrouping: false,
  });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const moneyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });

  function formatDate(localDate: string, style: DateStyle = 'dayMonthYear'): string {
    return DateTime.fromISO(localDate, { locale, zone: 'utc' }).toLocaleString(DATE_STYLES[style]);
  }

  function formatTime(timestamp: number, zone = DEVICE_TIME_ZONE): string {
    return toDateTime(timestamp, zone, locale).toFormat('HH:mm');
  }

  function formatDateTime(timestamp: number, zone = DEVICE_TIME_ZONE): string {
    const dateTime = toDateTime(timestamp, zone, locale);
    return `${dateTime.toLocaleString(DATE_STYLES.weekdayDayMonth)}, ${formatTime(timestamp, zone)}`;
  }

  return {
    formatDate,
    formatTime,
    formatDateTime,
    formatNumber: (value) => numberFormat.format(value),
    formatEditableNumber: (value) => editableFormat.format(value),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    formatWeight: (kilograms) =>
      `${numberFormat.format(toDisplayWeight(kilograms, units))} ${WEIGHT_UNITS[units]}`,
    formatDistance: (kilometers) =>
      `${numberFormat.format(toDisplayDistance(kilometers, units))} ${DISTANCE_UNITS[units]}`,
    formatDateRange: ({ from, to }) =>
      from === to ? formatDate(to) : `${formatDate(from, 'dayMonth')} – ${formatDate(to)}`,
    formatWeekday: (weekday, width) =>
      DateTime.utc({ locale })
        .startOf('week')
        .plus({ days: weekday - 1 })
        .toLocaleString({ weekday: width }),
  };
}

const formatters = new Map<string, Formatter>();

/** Caches each formatter, since constructing an Intl format is slow on a phone. */
export function getFormatter(language: Locale, units: UnitSystem = 'metric'): Formatter {
  const key = `${language}/${units}`;
  const formatter = formatters.get(key) ?? createFormatter(language, units);
  formatters.set(key, formatter);
  return formatter;
}
