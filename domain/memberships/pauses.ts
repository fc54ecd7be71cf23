import { Refusal } from '@/domain/core/refusal';
import { addToDate, countDays, toLocalDate, type DateRange } from '@/domain/core/time';
import { deriveSchedule, isPauseInLaterPeriod, movePeriodEnd } from './periods';
import type { Membership } from './schemas';

/** Returns the days of the pause from today on, or null when there are none. */
export function getRemainingPause({ pause, timeZone }: Membership, now: number): DateRange | null {
  const today = toLocalDate(now, timeZone);
  if (!pause || pause.to < today) return null;
  return { from: pause.from > today ? pause.from : today, to: pause.to };
}

export function findPauseRefusal(
  membership: Membership,
  { from }: DateRange,
  now: number
): Refusal | null {
  const { status, endsAt, timeZone } = membership;
  if (status === 'past_due') return new Refusal('membership_past_due');
  if (getRemainingPause(membership, now)) return new Refusal('pause_exists');

  const startsAfterEnd = endsAt !== null && from >= toLocalDate(endsAt, timeZone);
  if (from < toLocalDate(now, timeZone) || startsAfterEnd) {
    return new Refusal('pause_outside_membership');
  }
  return null;
}

/** A pause in a later period extends that period when it starts; see `advancePeriod`. */
export function addPause(membership: Membership, { from, to }: DateRange): Membership {
  const paused = { ...membership, pause: { from, to, previousAnchorDay: membership.anchorDay } };
  return deriveSchedule(
    isPauseInLaterPeriod(paused) ? paused : movePeriodEnd(paused, countDays({ from, to }))
  );
}

/** Ends the pause before today, and moves the renewal back by the days that were not used. */
export function endPause(membership: Membership, now: number): Membership {
  const { pause } = membership;
  const remainingPause = getRemainingPause(membership, now);
  if (!pause || !remainingPause) return membership;

  const shortened = isPauseInLaterPeriod(membership)
    ? membership
    : movePeriodEnd(membership, -countDays(remainingPause));
  if (remainingPause.from === pause.from) {
    return deriveSchedule({ ...shortened, pause: null, anchorDay: pause.previousAnchorDay });
  }
  const to = addToDate(remainingPause.from, { days: -1 });
  return deriveSchedule({ ...shortened, pause: { ...pause, to } });
}
