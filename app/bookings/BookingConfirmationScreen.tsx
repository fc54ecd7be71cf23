import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { BookingTerms } from '@/components/bookings/BookingTerms';
import { BookingTicket } from '@/components/bookings/BookingTicket';
import { Button } from '@/components/ui/Button';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { SuccessView } from '@/components/ui/SuccessView';
import { useBooking } from '@/hooks/bookings/useMyBookings';
import { useNow } from '@/hooks/core/useNow';

export function BookingConfirmationScreen({
  route,
  navigation,
}: ScreenProps<'BookingConfirmation'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const source = useBooking(route.params.bookingId);

  return (
    <Page
      title={source.data?.businessName ?? t('bookings.detail.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <LoadableView source={source}>
        {(booking) => (
          <>
            {booking.status === 'confirmed' && <SuccessView title={t('bookings.confirmation')} />}
            <BookingTicket booking={booking} now={now} />
            <BookingTerms booking={booking} now={now} />
          </>
        )}
      </LoadableView>
    </Page>
  );
}
