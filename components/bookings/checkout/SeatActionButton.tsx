import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import {
  cancelBookingContract,
  joinWaitlistContract,
  leaveWaitlistContract,
} from '@/domain/bookings/contracts';
import type { SeatState } from '@/domain/bookings/seatState';
import { useCallable } from '@/hooks/core/useAction';
import { localNotifications } from '@/utility/localNotifications';

interface SeatActionButtonProps {
  sessionId: string;
  seat: SeatState;
  /** Called when the member starts a change. */
  onStart(): void;
}

/** The action of each seat state other than booking: join, leave, decline, release or show. */
export function SeatActionButton({ sessionId, seat, onStart }: SeatActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const join = useCallable(joinWaitlistContract);
  const leave = useCallable(leaveWaitlistContract);
  const release = useCallable(cancelBookingContract);

  async function joinWaitlist(): Promise<void> {
    onStart();
    leave.reset();
    const outcome = await join.run({ sessionId });
    if (outcome.ok) localNotifications.requestPermission();
  }

  async function leaveWaitlist(): Promise<void> {
    onStart();
    const isConfirmed = await requestConfirmation({
      title: t('bookings.waitlist.leaveTitle'),
      message: t('bookings.waitlist.leaveMessage'),
      confirmLabel: t('bookings.waitlist.leave'),
      cancelLabel: t('bookings.waitlist.stay'),
    });
    if (isConfirmed) await leave.run({ sessionId });
  }

  async function releaseHold(bookingId: string): Promise<void> {
    onStart();
    await release.run({ bookingId, acceptsNoRefund: false });
  }

  switch (seat.kind) {
    case 'full':
      return (
        <SubmitButton action={join} label={t('bookings.waitlist.join')} onPress={joinWaitlist} />
      );
    case 'waiting':
      return (
        <SubmitButton
          action={leave}
          variant="secondary"
          label={t('bookings.waitlist.leave')}
          onPress={leaveWaitlist}
        />
      );
    case 'offered':
      return (
        <SubmitButton
          action={leave}
          variant="plain"
          size="small"
          label={t('bookings.waitlist.decline')}
          onPress={leaveWaitlist}
        />
      );
    case 'held':
      return (
        <SubmitButton
          action={release}
          variant="plain"
          size="small"
          label={t('bookings.hold.release')}
          onPress={() => releaseHold(seat.booking.id)}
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
