import { bookingCollection, type Booking } from '@/domain/bookings/schemas';
import type { AuditAction } from '@/domain/core/codes';
import { getCheckInWindow, type AttendanceStatus } from '@/domain/desk/attendance';
import type { StaffMember } from '@/domain/staff/schemas';
import { recordAudit } from '@/functions/audit/recordAudit';
import { getSessionParams } from '@/functions/bookings/noticeParams';
import { updateVisitStatistics } from '@/functions/clients/visitStatistics';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

function getAuditAction({ status, startsAt }: Booking, now: number): AuditAction {
  if (status === 'no_show') return 'marked_no_show';
  if (status === 'confirmed') return 'attendance_undone';
  return now > getCheckInWindow(startsAt).closesAt ? 'attendance_corrected' : 'checked_in';
}

/** Changes a booking's attendance, together with its client's figures and the audit log. */
export async function recordAttendance(
  work: UnitOfWork,
  staff: StaffMember,
  before: Booking,
  status: AttendanceStatus
): Promise<Booking> {
  if (before.status === status) return before;

  const checkedInAt = status === 'checked_in' ? work.now : null;
  const booking = work.update(bookingCollection, before.id, { status, checkedInAt });
  await updateVisitStatistics(work, before, booking);
  recordAudit(work, staff, {
    category: 'attendance',
    action: getAuditAction(booking, work.now),
    subjectId: booking.clientId,
    subjectName: booking.clientName,
    params: getSessionParams(booking),
  });
  return booking;
}
