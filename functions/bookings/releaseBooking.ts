import { getRefundKind, isRefundable } from '@/domain/bookings/refunds';
import { bookingCollection, type Booking, type CancelReason } from '@/domain/bookings/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import type { AuditAction, NoticeType } from '@/domain/core/codes';
import type { StaffMember } from '@/domain/staff/schemas';
import { recordAudit } from '@/functions/audit/recordAudit';
import { updateVisitStatistics } from '@/functions/clients/visitStatistics';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { returnCredit } from '@/functions/memberships/credits';
import { sendNotice } from '@/functions/notices/sendNotice';
import { refundPayment } from '@/functions/payments/refundPayment';
import { getSessionParams } from './noticeParams';
import { promoteWaitlist } from './waitlist';

interface ReleaseOptions {
  reason: CancelReason;
  /** Whether to return the money or credit. */
  isRefunded: boolean;
  /** The staff member to name in the audit log. */
  actor?: StaffMember | null;
}

export const SESSION_CANCELLATION: ReleaseOptions = {
  reason: 'session_cancelled',
  isRefunded: true,
};

export const MEMBERSHIP_RELEASE: ReleaseOptions = { reason: 'membership', isRefunded: true };

const NOTICE_TYPE_BY_REASON: Partial<Record<CancelReason, NoticeType>> = {
  staff: 'booking_cancelled',
  session_cancelled: 'session_cancelled',
  membership: 'booking_released',
};

async function refundBooking(work: UnitOfWork, booking: Booking): Promise<void> {
  if (booking.membershipId !== null) await returnCredit(work, booking.membershipId, booking);
  if (booking.paymentId !== null) await refundPayment(work, booking.paymentId);
}

function notifyMember(work: UnitOfWork, booking: Booking, reason: CancelReason): void {
  const type = NOTICE_TYPE_BY_REASON[reason];
  if (!type) return;
  sendNotice(work, {
    userId: booking.userId,
    type,
    params: {
      ...getSessionParams(booking),
      context: booking.isRefunded ? getRefundKind(booking) : 'none',
      amountCents: booking.priceCents,
    },
    target: { kind: 'booking', id: booking.id },
    isUrgent: true,
  });
}

function getAuditAction(booking: Booking, now: number): AuditAction {
  if (!booking.isRefunded) return 'booking_cancelled';
  return isRefundable(booking, now) ? 'booking_refunded' : 'late_loss_waived';
}

/**
 * Cancels a booking: frees its seat, refunds it if requested, notifies the member and promotes the
 * waitlist. It is the only decrement of `bookedCount`, and does nothing for a cancelled booking.
 */
export async function releaseBooking(
  work: UnitOfWork,
  bookingId: string,
  options: ReleaseOptions
): Promise<Booking> {
  const liveBooking = await work.get(bookingCollection, bookingId);
  if (liveBooking.status === 'cancelled') return liveBooking;

  const session = await work.get(sessionCollection, liveBooking.sessionId);
  // A cancelled session owes a refund even to a booking that its cancellation has not reached yet.
  const { reason, isRefunded, actor } =
    session.status === 'cancelled' ? SESSION_CANCELLATION : options;

  work.update(sessionCollection, session.id, { bookedCount: session.bookedCount - 1 });
  const booking = work.update(bookingCollection, bookingId, {
    status: 'cancelled',
    cancelReason: reason,
    isRefunded: isRefunded && getRefundKind(liveBooking) !== 'none',
    checkedInAt: null,
  });
  if (booking.isRefunded) await refundBooking(work, booking);
  await updateVisitStatistics(work, liveBooking, booking);
  notifyMember(work, booking, reason);
  if (actor) {
    recordAudit(work, actor, {
      category: booking.paidWith === 'credit' ? 'credits' : 'money',
      action: getAuditAction(booking, work.now),
      subjectId: booking.clientId,
      subjectName: booking.clientName,
      params: getSessionParams(booking),
    });
  }

  await promoteWaitlist(work, session.id);
  return booking;
}
