import type { Booking } from '@/domain/bookings/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import type { RefusalCode } from '@/domain/core/codes';
import { hasRole } from '@/domain/core/roles';
import { MINUTE_MS } from '@/domain/core/time';
import type { StaffMember } from '@/domain/staff/schemas';

const OPENS_BEFORE_START_MS = 30 * MINUTE_MS;
const CLOSES_AFTER_START_MS = 15 * MINUTE_MS;

/** The statuses between which staff can move a paid booking. */
export const ATTENDANCE_STATUSES = ['confirmed', 'checked_in', 'no_show'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export const SCAN_VERDICTS = [
  'checked_in',
  'already_checked_in',
  'too_early',
  'too_late',
  'cancelled',
  'unpaid',
  'not_your_session',
  'unknown',
] as const;
export type ScanVerdict = (typeof SCAN_VERDICTS)[number];

/** Both ends are inside the window. */
export function getCheckInWindow(startsAt: number): { opensAt: number; closesAt: number } {
  return { opensAt: startsAt - OPENS_BEFORE_START_MS, closesAt: startsAt + CLOSES_AFTER_START_MS };
}

export function canManageSession(staff: StaffMember, session: Session): boolean {
  return hasRole(staff.role, 'manager') || session.instructorId === staff.userId;
}

export function getScanVerdict(
  booking: Booking,
  session: Session,
  staff: StaffMember,
  now: number
): ScanVerdict {
  if (!canManageSession(staff, session)) return 'not_your_session';
  if (booking.status === 'pending_payment' || booking.cancelReason === 'hold_expired') {
    return 'unpaid';
  }
  if (booking.status === 'cancelled' || session.status === 'cancelled') return 'cancelled';
  if (booking.status === 'checked_in') return 'already_checked_in';

  const { opensAt, closesAt } = getCheckInWindow(session.startsAt);
  if (now < opensAt) return 'too_early';
  return now > closesAt ? 'too_late' : 'checked_in';
}

/** Returns why staff cannot set `status` by hand, or null. Unlike a scan, it has no deadline. */
export function findAttendanceRestriction(
  booking: Booking,
  status: AttendanceStatus,
  now: number
): RefusalCode | null {
  if (booking.status === 'pending_payment' || booking.status === 'cancelled') {
    return 'booking_not_confirmed';
  }
  if (status === 'checked_in' && now < getCheckInWindow(booking.startsAt).opensAt) {
    return 'check_in_not_open';
  }
  return status === 'no_show' && now < booking.endsAt ? 'session_not_over' : null;
}
