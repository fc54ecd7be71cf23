import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingStatusPill } from '@/components/bookings/BookingStatusPill';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { showErrorToast } from '@/components/ui/Toast';
import type { Booking } from '@/domain/bookings/schemas';
import { hasRole } from '@/domain/core/roles';
import { findAttendanceRestriction, type AttendanceStatus } from '@/domain/desk/attendance';
import { setAttendanceContract } from '@/domain/desk/contracts';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { CancelClientBookingSheet } from './CancelClientBookingSheet';
import { useIsWideWindow } from '@/components/ui/Columns';
import { i18n } from '@/locales/i18n';

function describePayment(booking: Booking): string {
  if (booking.holdExpiresAt !== null) return i18n.t('bookings.payments.unpaid');
  if (booking.hasUnlimitedCredits) return i18n.t('desk.roster.unlimitedPlan');
  return i18n.t(`bookings.payments.${booking.paidWith}`, { amountCents: booking.priceCents });
}

/** A booking with everything that staff can do to it. */
export function AttendeeRow({ booking, now }: { booking: Booking; now: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = hasRole(useClub().staff.role, 'manager');
  const isWideWindow = useIsWideWindow();
  const setAttendance = useCallable(setAttendanceContract);
  const [isCancelling, setIsCancelling] = useState(false);
  const { businessId, sessionId, clientId, status } = booking;
  const name = booking.clientName || t('common.deletedUser');

  function canChangeTo(nextStatus: AttendanceStatus): boolean {
    return nextStatus !== status && !findAttendanceRestriction(booking, nextStatus, now);
  }

  async function changeStatus(nextStatus: AttendanceStatus): Promise<void> {
    const outcome = await setAttendance.run({
      businessId,
      bookingId: booking.id,
      status: nextStatus,
    });
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  function openClient(): void {
    navigation.navigate('ClientDetail', { clientId });
  }

  const hasCheckInButton = status === 'confirmed' && canChangeTo('checked_in');
  const menuActions = [
    status === 'no_show' && {
      icon: Check,
      label: t('desk.actions.markAttended'),
      onPress: () => changeStatus('checked_in'),
    },
    canChangeTo('confirmed') && {
      icon: Undo2,
      label: t(status === 'no_show' ? 'desk.actions.undoNoShow' : 'desk.actions.undoCheckIn'),
      onPress: () => changeStatus('confirmed'),
    },
    canChangeTo('no_show') && {
      icon: UserX,
      label: t('desk.actions.markNoShow'),
      onPress: () => changeStatus('no_show'),
    },
    isManager &&
      status === 'pending_payment' && {
        icon: Banknote,
        label: t('desk.actions.takePayment'),
        onPress: () => navigation.navigate('WalkIn', { sessionId, clientId }),
      },
    isManager && {
      icon: User,
      label: t('desk.actions.openClient'),
      onPress: openClient,
    },
    status !== 'cancelled' && {
      icon: CalendarX,
      label: t('bookings.cancel.action'),
      isDestructive: true,
      onPress: () => setIsCancelling(true),
    },
  ];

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
      {menuActions.some(Boolean) && <ActionMenu title={name} actions={menuActions} />}
    </>
  );
  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={showsPayment ? describePayment(booking) : null}
        trailing={isWideWindow && statusPill}
        actions={actions}
        onPress={isManager ? openClient : undefined}>
        {!isWideWindow && statusPill}
      </Row>
      {isCancelling && (
        <CancelClientBookingSheet booking={booking} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
