import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingStatusPill } from '@/components/bookings/BookingStatusPill';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { showErrorToast } from '@/components/ui/Toast';
import type { Booking } from '@/domain/bookings/schemas';
import {
  findAttendanceRestriction,
  getCheckInWindow,
  type AttendanceStatus,
} from '@/domain/desk/attendance';
import { setAttendanceContract } from '@/domain/desk/contracts';
import { useHasRole } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';
import { i18n } from '@/locales/i18n';
import { AttendeeMenu } from './AttendeeMenu';

function describePayment(booking: Booking): string | null {
  if (booking.holdExpiresAt !== null) return i18n.t('bookings.payments.unpaid');
  if (booking.hasUnlimitedCredits) return i18n.t('desk.roster.unlimitedPlan');
  if (booking.paidWith === 'credit') return i18n.t('bookings.payments.credit');
  if (booking.priceCents === 0) return null;
  return i18n.t('desk.roster.paid', { amountCents: booking.priceCents });
}

/** A booking with everything that staff can do to it. */
export function AttendeeRow({ booking, now }: { booking: Booking; now: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const isWideWindow = useIsWideWindow();
  const setAttendance = useCallable(setAttendanceContract);
  const { id: bookingId, businessId, clientId, status } = booking;
  const name = booking.clientName || t('common.deletedUser');

  async function changeStatus(nextStatus: AttendanceStatus): Promise<void> {
    const outcome = await setAttendance.run({ businessId, bookingId, status: nextStatus });
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  function openClient(): void {
    navigation.navigate('ClientDetail', { clientId });
  }

  const hasCheckInButton =
    status === 'confirmed' && !findAttendanceRestriction(booking, 'checked_in', now);
  // On a phone, an avatar beside the check-in button would truncate the name.
  const hasAvatar = isWideWindow || now < getCheckInWindow(booking.startsAt).opensAt;

  const statusPill = status !== 'confirmed' && <BookingStatusPill booking={booking} />;
  // On a phone, the status pill replaces the payment on the second line.
  const showsPayment = isManager && (isWideWindow || !statusPill);
  const actions = (
    <>
      {hasCheckInButton && (
        <Button
          variant="tinted"
          size="small"
          label={t('desk.actions.checkIn')}
          accessibilityLabel={t('desk.actions.checkInNamed', { name })}
          isLoading={setAttendance.isPending}
          onPress={() => changeStatus('checked_in')}
        />
      )}
      <AttendeeMenu
        title={name}
        booking={booking}
        now={now}
        onChangeStatus={changeStatus}
        onOpenClient={openClient}
      />
    </>
  );
  return (
    <Row
      leading={hasAvatar && <Avatar name={name} />}
      title={name}
      subtitle={showsPayment ? describePayment(booking) : null}
      trailing={isWideWindow && statusPill}
      actions={actions}
      onPress={isManager ? openClient : undefined}>
      {!isWideWindow && statusPill}
    </Row>
  );
}
