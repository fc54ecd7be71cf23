import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { AttendanceButton } from '@/components/bookings/AttendanceOffer';
import { BookingTerms } from '@/components/bookings/BookingTerms';
import { BookingTicket } from '@/components/bookings/BookingTicket';
import { CancelBookingButton } from '@/components/bookings/CancelBookingButton';
import { ClubLinkRow } from '@/components/bookings/ClubLinkRow';
import { Button } from '@/components/ui/Button';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { canMemberCancel } from '@/domain/bookings/refunds';
import type { Booking } from '@/domain/bookings/schemas';
import { useBooking } from '@/hooks/bookings/useMyBookings';
import { useNow } from '@/hooks/core/useNow';

export function BookingDetailScreen({
  route,
  navigation,
}: ScreenProps<'BookingDetail'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const source = useBooking(route.params.bookingId);

  function renderAction(booking: Booking): ReactNode {
    if (booking.status === 'checked_in') return <AttendanceButton booking={booking} />;
    if (booking.status === 'pending_payment') {
      return (
        <Button
          label={t('bookings.checkout.finish')}
          onPress={() => navigation.replace('BookSession', { sessionId: booking.sessionId })}
        />
      );
    }
    return canMemberCancel(booking, now) && <CancelBookingButton booking={booking} />;
  }

  return (
    <Page title={t('bookings.detail.title')} footer={source.data && renderAction(source.data)}>
      <LoadableView source={source}>
        {(booking) => (
          <>
            <BookingTicket booking={booking} now={now} />
            <ClubLinkRow businessId={booking.businessId} name={booking.businessName} />
            <BookingTerms booking={booking} now={now} />
          </>
        )}
      </LoadableView>
    </Page>
  );
}
