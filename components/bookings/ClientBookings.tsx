import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LoadableView } from '@/components/ui/LoadableView';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Booking } from '@/domain/bookings/schemas';
import type { Client } from '@/domain/clients/schemas';
import { useClientBookings } from '@/hooks/bookings/useClientBookings';
import { useFormatter } from '@/hooks/core/useFormatter';
import { BookingStatusPill } from './BookingStatusPill';

const PERIODS = ['upcoming', 'past'] as const;

function ClientBookingRow({ booking }: { booking: Booking }): ReactNode {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  return (
    <Row
      title={booking.sessionName}
      subtitle={formatDateTime(booking.startsAt, booking.timeZone)}
      trailing={<BookingStatusPill booking={booking} />}
      onPress={() => navigation.navigate('Roster', { sessionId: booking.sessionId })}
    />
  );
}

/** A client's upcoming and past bookings, as two sections. */
export function ClientBookings({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const bookingsByPeriod = useClientBookings(client);

  return PERIODS.map((period) => {
    const source = bookingsByPeriod[period];
    return (
      <Section key={period} title={t(`bookings.${period}Title`)}>
        <LoadableView source={source}>
          {(bookings) => (
            <>
              {bookings.length === 0 && (
                <Text variant="label" color="muted">
                  {t(`bookings.clientHasNone.${period}`)}
                </Text>
              )}
              {bookings.map((booking) => (
                <ClientBookingRow key={booking.id} booking={booking} />
              ))}
              {source.hasMore && (
                <Button
                  variant="plain"
                  size="small"
                  label={t('bookings.showMore')}
                  onPress={source.loadMore}
                />
              )}
            </>
          )}
        </LoadableView>
      </Section>
    );
  });
}
