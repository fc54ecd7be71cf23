import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { Booking } from '@/domain/bookings/schemas';
import { findAttendanceRestriction, type AttendanceStatus } from '@/domain/desk/attendance';
import { useHasRole } from '@/hooks/business/useClub';
import { CancelClientBookingSheet } from './CancelClientBookingSheet';

interface AttendeeMenuProps {
  title: string;
  booking: Booking;
  now: number;
  onChangeStatus(status: AttendanceStatus): void;
  onOpenClient(): void;
}

/** Renders nothing when the user's role and the booking's status permit no action. */
export function AttendeeMenu({
  title,
  booking,
  now,
  onChangeStatus,
  onOpenClient,
}: AttendeeMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const [isCancelling, setIsCancelling] = useState(false);
  const { sessionId, clientId, status } = booking;

  function canChangeTo(nextStatus: AttendanceStatus): boolean {
    return nextStatus !== status && !findAttendanceRestriction(booking, nextStatus, now);
  }

  const actions = [
    status === 'no_show' && {
      icon: Check,
      label: t('desk.actions.markAttended'),
      onPress: () => onChangeStatus('checked_in'),
    },
    canChangeTo('confirmed') && {
      icon: Undo2,
      label: t(status === 'no_show' ? 'desk.actions.undoNoShow' : 'desk.actions.undoCheckIn'),
      onPress: () => onChangeStatus('confirmed'),
    },
    canChangeTo('no_show') && {
      icon: UserX,
      label: t('desk.actions.markNoShow'),
      onPress: () => onChangeStatus('no_show'),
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
      onPress: onOpenClient,
    },
    status !== 'cancelled' && {
      icon: CalendarX,
      label: t('bookings.cancel.action'),
      isDestructive: true,
      onPress: () => setIsCancelling(true),
    },
  ];

  return (
    <>
      {actions.some(Boolean) && <ActionMenu title={title} actions={actions} />}
      {isCancelling && (
        <CancelClientBookingSheet booking={booking} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
