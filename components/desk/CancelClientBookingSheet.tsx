import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getRefundDeadline, getRefundKind, isRefundable } from '@/domain/bookings/refunds';
import type { Booking } from '@/domain/bookings/schemas';
import { SECOND_MS } from '@/domain/core/time';
import { cancelClientBookingContract } from '@/domain/desk/contracts';
import { useHasRole } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { useNow } from '@/hooks/core/useNow';

export function CancelClientBookingSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const isManager = useHasRole('manager');
  const cancelBooking = useCallable(cancelClientBookingContract);
  const [waivesLateLoss, setWaivesLateLoss] = useState(false);

  const refundKind = getRefundKind(booking);
  const isLate = !isRefundable(booking, useNow(SECOND_MS)) && refundKind !== 'none';
  const isForfeited = isLate && !waivesLateLoss;
  const textParams = {
    context: isManager ? undefined : 'withoutAmount',
    amountCents: booking.priceCents,
    deadline: getRefundDeadline(booking.startsAt),
    timeZone: booking.timeZone,
  };

  async function confirmCancellation(): Promise<void> {
    const outcome = await cancelBooking.run({
      businessId: booking.businessId,
      bookingId: booking.id,
      waivesLateLoss,
    });
    if (outcome.ok) onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('desk.cancel.title', { name: booking.clientName || t('common.deletedUser') })}
      onClose={onClose}>
      <Banner
        tone={isForfeited ? 'warning' : 'neutral'}
        message={t(`desk.cancel.refunds.${isForfeited ? 'forfeited' : refundKind}`, textParams)}
      />
      {isLate && isManager && (
        <SwitchRow
          label={t('desk.cancel.waive')}
          value={waivesLateLoss}
          onChange={setWaivesLateLoss}
        />
      )}
      <SubmitButton
        action={cancelBooking}
        label={t('bookings.cancel.action')}
        onPress={confirmCancellation}
      />
    </Sheet>
  );
}
