import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingStatusPill } from '@/components/bookings/BookingStatusPill';
import { useOpenReservation } from '@/components/bookings/useOpenReservation';
import { SessionTime } from '@/components/catalogue/SessionTime';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import type { Booking, WaitlistEntry } from '@/domain/bookings/schemas';
import { countAvailableSeats } from '@/domain/bookings/seats';
import type { Session } from '@/domain/catalogue/schemas';
import { needsSubstitute } from '@/domain/catalogue/sessions';
import { BookableRow } from './BookableRow';

const LOW_SEAT_COUNT = 3;

interface ClassRowProps {
  session: Session;
  timeZone: string;
  isPayable: boolean;
  /** The user's own booking or waitlist entry for this class. */
  reservation: Booking | WaitlistEntry | undefined;
}

function SeatsPill({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return <Pill tone="brand" label={t('refusals.session_full')} />;
  const tone = count <= LOW_SEAT_COUNT ? 'warning' : 'neutral';
  return <Pill tone={tone} label={t('explore.page.seatsLeft', { count })} />;
}

/** A class as a member sees it. */
export function ClassRow({ session, timeZone, isPayable, reservation }: ClassRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openReservation = useOpenReservation();
  const rowProps = {
    title: session.name,
    subtitle: needsSubstitute(session) ? null : session.instructorName,
    leading: <SessionTime span={session} timeZone={timeZone} />,
  };

  if (reservation) {
    return (
      <Row {...rowProps} onPress={() => openReservation(reservation)}>
        {'paidWith' in reservation ? (
          <BookingStatusPill booking={reservation} />
        ) : (
          <Pill tone="warning" label={t('explore.page.waiting')} />
        )}
      </Row>
    );
  }

  const seatCount = countAvailableSeats(session);
  const availableAction = seatCount > 0 ? 'book' : 'waitlist';
  return (
    <BookableRow
      {...rowProps}
      priceCents={session.priceCents}
      action={isPayable ? availableAction : 'unpayable'}
      onPress={() => navigation.navigate('BookSession', { sessionId: session.id })}>
      <SeatsPill count={seatCount} />
    </BookableRow>
  );
}
