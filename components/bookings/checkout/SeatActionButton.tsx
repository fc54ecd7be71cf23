import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import {
  cancelBookingContract,
  joinWaitlistContract,
  leaveWaitlistContract,
} from '@/domain/bookings/contracts';
import type { SeatState } from '@/domain/bookings/seatState';
import type { Refusal } from '@/domain/core/refusal';
import { useCallable } from '@/hooks/core/useAction';
import { localNotifications } from '@/utility/localNotifications';

interface RequestButtonProps extends ComponentProps<typeof Button> {
  request: { isPending: boolean; error: Refusal | null };
}

function RequestButton({ request, ...buttonProps }: RequestButtonProps): ReactNode {
  return (
    <>
      <ErrorBanner error={request.error} />
      <Button {...buttonProps} isLoading={request.isPending} />
    </>
  );
}

/** The action of each seat state other than booking: join, leave, decline, release or show. */
export function SeatActionButton({
  sessionId,
  seat,
}: {
  sessionId: string;
  seat: SeatState;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const join = useCallable(joinWaitlistContract);
  const leave = useCallable(leaveWaitlistContract);
  const release = useCallable(cancelBookingContract);

  async function joinWaitlist(): Promise<void> {
    const outcome = await join.run({ sessionId });
    if (outcome.ok) localNotifications.requestPermission();
  }

  async function leaveWaitlist(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('bookings.waitlist.leaveTitle'),
      message: t('bookings.waitlist.leaveMessage'),
      confirmLabel: t('bookings.waitlist.leave'),
      cancelLabel: t('bookings.waitlist.stay'),
    });
    if (isConfirmed) await leave.run({ sessionId });
  }

  switch (seat.kind) {
    case 'full':
      return (
        <RequestButton request={join} label={t('bookings.waitlist.join')} onPress={joinWaitlist} />
      );
    case 'waiting':
    case 'offered':
      return (
        <RequestButton
          request={leave}
          variant="secondary"
          label={t(`bookings.waitlist.${seat.kind === 'offered' ? 'decline' : 'leave'}`)}
          onPress={leaveWaitlist}
        />
      );
    case 'held':
      return (
        <RequestButton
          request={release}
          variant="secondary"
          label={t('bookings.hold.release')}
          onPress={() => release.run({ bookingId: seat.booking.id, acceptsNoRefund: false })}
        />
      );
    case 'booked':
      return (
        <Button
          icon={QrCode}
          label={t('bookings.checkout.showQrCode')}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: seat.booking.id })}
        />
      );
    default:
      return null;
  }
}
