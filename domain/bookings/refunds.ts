import { HOUR_MS } from '@/domain/core/time';
import type { Booking } from './schemas';

const REFUND_NOTICE_MS = 12 * HOUR_MS;

export const REFUND_KINDS = ['card', 'desk', 'credit', 'none'] as const;
export type RefundKind = (typeof REFUND_KINDS)[number];

/** The first instant at which cancelling no longer refunds. It is elapsed, not wall-clock, time. */
export function getRefundDeadline(startsAt: number): number {
  return startsAt - REFUND_NOTICE_MS;
}

export function isBeforeRefundDeadline(startsAt: number, now: number): boolean {
  return now < getRefundDeadline(startsAt);
}

/** Returns what a refund of `booking` consists of. */
export function getRefundKind(booking: Booking): RefundKind {
  const { paidWith, paymentId, priceCents } = booking;
  if (paidWith === 'credit') return booking.hasUnlimitedCredits ? 'none' : 'credit';
  return paidWith === 'free' || paymentId === null || priceCents === 0 ? 'none' : paidWith;
}

/** Returns whether the member gets money or a credit back by cancelling at `now`. */
export function isRefundable(booking: Booking, now: number): boolean {
  if (getRefundKind(booking) === 'none') return false;
  return booking.wasMoved ? now < booking.startsAt : isBeforeRefundDeadline(booking.startsAt, now);
}

/** Returns whether the member loses money or a credit by cancelling at `now`. */
export function forfeitsPayment(booking: Booking, now: number): boolean {
  return getRefundKind(booking) !== 'none' && !isRefundable(booking, now);
}

export function canMemberCancel({ status, startsAt }: Booking, now: number): boolean {
  return status === 'pending_payment' || (status === 'confirmed' && now < startsAt);
}
