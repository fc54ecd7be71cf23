export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 3600;

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitDuration(totalSeconds: number): DurationParts {
  const wholeSeconds = Math.round(totalSeconds);
  return {
    hours: Math.floor(wholeSeconds / HOUR_SECONDS),
    minutes: Math.floor((wholeSeconds % HOUR_SECONDS) / MINUTE_SECONDS),
    seconds: wholeSeconds % MINUTE_SECONDS,
  };
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats like a stopwatch: "0:45", "24:37" or "1:02:03". */
export function formatClock(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}

/** Formats with unit symbols, rounded to minutes from one minute up: "45 s" or "1 h 5 min". */
export function formatDuration(totalSeconds: number): string {
  if (totalSeconds > 0 && totalSeconds < MINUTE_SECONDS) return `${Math.round(totalSeconds)} s`;
  const roundedSeconds = Math.round(totalSeconds / MINUTE_SECONDS) * MINUTE_SECONDS;
  const { hours, minutes } = splitDuration(roundedSeconds);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Inserts the colons that a numeric keypad lacks, filling from the right: "130" is "1:30". */
export function maskClockText(text: string): string {
  const digits = text.replace(/\D/g, '').replace(/^0+/, '');
  if (digits === '') return '';
  const paddedDigits = digits.padStart(3, '0');
  return [paddedDigits.slice(0, -4), paddedDigits.slice(-4, -2), paddedDigits.slice(-2)]
    .filter((part) => part !== '')
    .join(':');
}

/** Parses the output of `maskClockText` or `formatClock` to seconds. Blank text gives null. */
export function parseClock(text: string): number | null {
  if (text === '') return null;
  return text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}
