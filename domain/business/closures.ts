import { addToDate, type DateRange } from '@/domain/core/time';

/** Groups closed dates into ranges of consecutive days, in chronological order. */
function groupClosures(closedDates: string[]): DateRange[] {
  const closures: DateRange[] = [];
  for (const date of [...new Set(closedDates)].sort()) {
    const lastClosure = closures.at(-1);
    if (lastClosure && addToDate(lastClosure.to, { days: 1 }) === date) lastClosure.to = date;
    else closures.push({ from: date, to: date });
  }
  return closures;
}

export function listUpcomingClosures(closedDates: string[], today: string): DateRange[] {
  return groupClosures(closedDates.filter((date) => date >= today));
}
