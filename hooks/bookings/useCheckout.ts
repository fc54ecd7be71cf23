import { useState } from 'react';
import { hasCardPayments } from '@/api/bookings';
import type { MemberPayment } from '@/domain/bookings/contracts';
import { isBeforeRefundDeadline } from '@/domain/bookings/refunds';
import { getSeatState, type SeatState } from '@/domain/bookings/seatState';
import type { Business } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { SECOND_MS } from '@/domain/core/time';
import { chooseMembership, type MembershipChoice } from '@/domain/memberships/chooseMembership';
import { combineLoadables, mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useNow } from '@/hooks/core/useNow';
import { useMyMembershipsAt } from '@/hooks/memberships/useMemberships';
import { useBookingsStore } from '@/store/bookings';
import { useMyWaitlistEntries, useRecentBookings } from './useMyBookings';

export interface Checkout {
  now: number;
  seat: SeatState;
  priceCents: number;
  credit: MembershipChoice;
  acceptsCards: boolean;
  /** The card was charged, but the server has not confirmed the hold yet. */
  hasPendingReceipt: boolean;
  /** From the waitlist, a freed seat would be booked instead of offered. */
  isPromotedAutomatically: boolean;
  /** Booking takes money or a limited credit. */
  hasCost: boolean;
  payWith: MemberPayment;
  setPayWith(payWith: MemberPayment): void;
}

/** Watches whether and how the user can book `session`. A credit is preferred to the card. */
export function useCheckout(session: Session, business: Business): Loadable<Checkout> {
  const now = useNow(SECOND_MS);
  const [preferredPayment, setPayWith] = useState<MemberPayment>('credit');
  const pendingReceipts = useBookingsStore((state) => state.pendingReceipts);
  const memberRecords = combineLoadables({
    bookings: useRecentBookings(),
    entries: useMyWaitlistEntries(),
    memberships: useMyMembershipsAt(business.id),
  });

  return mapLoadable(memberRecords, (records) => {
    const seat = getSeatState(session, business, records, now);
    const { priceCents } = 'booking' in seat ? seat.booking : session;
    const credit = chooseMembership(records.memberships, session, now);
    const payment = credit.membership ? preferredPayment : 'card';
    return {
      now,
      seat,
      priceCents,
      credit,
      acceptsCards: business.payoutsEnabled && hasCardPayments(),
      hasPendingReceipt: seat.kind === 'held' && seat.booking.id in pendingReceipts,
      isPromotedAutomatically:
        (priceCents === 0 || credit.membership !== null) &&
        isBeforeRefundDeadline(session.startsAt, now),
      hasCost: priceCents > 0 && (payment === 'card' || credit.membership?.creditsLeft !== null),
      payWith: priceCents === 0 ? 'free' : payment,
      setPayWith,
    };
  });
}
