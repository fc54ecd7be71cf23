import { buildLogTimes } from '@/domain/activity/logTimes';
import { SECOND_MS } from '@/domain/core/time';
import type { RecordDraft } from '@/domain/sync/schemas';
import type { WorkoutLog } from '@/domain/train/schemas';
import type { Booking } from './schemas';

/** The ID is derived, so that a booking added twice, or on two devices, counts once. */
export function getAttendanceLogId(bookingId: string): string {
  return `booking-${bookingId}`;
}

export function buildAttendanceLog(booking: Booking): RecordDraft<WorkoutLog> {
  const { startsAt, endsAt, timeZone } = booking;
  return {
    id: getAttendanceLogId(booking.id),
    name: booking.sessionName,
    sportType: booking.sport,
    routineId: null,
    ...buildLogTimes(startsAt, (endsAt - startsAt) / SECOND_MS, timeZone),
    movingSeconds: null,
    distanceKm: null,
    kcal: null,
    note: booking.businessName,
    exercises: [],
    sets: [],
    routeOutline: null,
    importId: null,
  };
}
