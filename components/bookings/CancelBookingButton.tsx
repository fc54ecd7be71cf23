import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { cancelBookingContract } from '@/domain/bookings/contracts';
import { forfeitsPayment, getRefundDeadline, getRefundKind } from '@/domain/bookings/refunds';
import type { Booking } from '@/domain/bookings/schemas';
import { useCallable } from '@/hooks/core/useAction';

/** States exactly what comes back, and cancels once the member agrees. */
export function CancelBookingButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const cancellation = useCallable(cancelBookingContract);

  async function confirmCancellation(isLate: boolean): Promise<void> {
    const refundKind = getRefundKind(booking);
    const lossKind = refundKind === 'credit' ? 'credit' : 'money';
    const isConfirmed = await requestConfirmation({
      title: t(isLate ? 'bookings.cancel.lateTitle' : 'bookings.cancel.title'),
      message: t(
        isLate ? `bookings.cancel.losses.${lossKind}` : `bookings.cancel.refunds.${refundKind}`,
        {
          amountCents: booking.priceCents,
          deadline: getRefundDeadline(booking.startsAt),
          timeZone: booking.timeZone,
        }
      ),
      confirmLabel: t(isLate ? 'bookings.cancel.lateConfirm' : 'bookings.cancel.action'),
      cancelLabel: t('bookings.cancel.keep'),
    });
    if (!isConfirmed) return;

    const outcome = await cancellation.run({ bookingId: booking.id, acceptsNoRefund: isLate });
    // The server's clock decides, so a deadline that passed meanwhile requires a new confirmation.
    if (!outcome.ok && outcome.error.code === 'refund_deadline_passed') {
      await confirmCancellation(true);
    }
  }

  return (
    <SubmitButton
      action={cancellation}
      variant="secondary"
      label={t('bookings.cancel.action')}
      onPress={() => confirmCancellation(forfeitsPayment(booking, Date.now()))}
    />
  );
}
