import { buildAttendanceLog, getAttendanceLogId } from '@/domain/bookings/attendanceLog';
import type { Booking } from '@/domain/bookings/schemas';
import { workoutLogCollection, type WorkoutLog } from '@/domain/train/schemas';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useLoadableRecord } from '@/hooks/sync/useRecords';
import { saveRecords } from '@/store/records';

interface AttendanceLog {
  /** Null when the booking is not in the history, and undefined while that is not known. */
  log: WorkoutLog | null | undefined;
  addLog: Action<void, void>;
}

export function useAttendanceLog(booking: Booking): AttendanceLog {
  const log = useLoadableRecord(workoutLogCollection, getAttendanceLogId(booking.id));
  const addLog = useAction(() => saveRecords(workoutLogCollection, [buildAttendanceLog(booking)]));
  return { log: log.error ? null : log.data, addLog };
}
