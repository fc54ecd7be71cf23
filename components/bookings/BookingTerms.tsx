import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { canMemberCancel, getRefundKind } from '@/domain/bookings/refunds';
import type { Booking } from '@/domain/bookings/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';
import { RefundDeadlineRow } from './RefundDeadlineRow';

/** How a booking was paid, and what cancelling it returns or has returned. */
export function BookingTerms({ booking, now }: { booking: Booking; now: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { priceCents: amountCents, cancelReason, checkedInAt, timeZone } = booking;
  const refundKind = getRefundKind(booking);
  const paidWith = booking.hasUnlimitedCredits ? 'unlimited' : booking.paidWith;
  const payment = booking.holdExpiresAt === null ? paidWith : 'unpaid';

  return (
    <DividedList>
      <DetailRow
        label={t('bookings.detail.payment')}
        value={t(`bookings.payments.${payment}`, { amountCents })}
      />
      {refundKind !== 'none' && canMemberCancel(booking, now) && (
        <RefundDeadlineRow
          startsAt={booking.startsAt}
          timeZone={timeZone}
          wasMoved={booking.wasMoved}
          now={now}
        />
      )}
      {checkedInAt !== null && (
        <DetailRow
          label={t('bookings.detail.checkedInAt')}
          value={formatDateTime(checkedInAt, timeZone)}
        />
      )}
      {cancelReason !== null && (
        <DetailRow
          label={t('bookings.detail.reason')}
          value={t(`bookings.cancelReasons.${cancelReason}`)}
        />
      )}
      {cancelReason !== null && refundKind !== 'none' && (
        <DetailRow
          label={t('bookings.detail.refund')}
          value={t(`bookings.refunds.${booking.isRefunded ? refundKind : 'none'}`, { amountCents })}
          color={booking.isRefunded ? 'success' : 'ink'}
        />
      )}
    </DividedList>
  );
}
