import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingStatusPill } from '@/components/bookings/BookingStatusPill';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadableView } from '@/components/ui/LoadableView';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Booking } from '@/domain/bookings/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useArrivalSearch } from '@/hooks/desk/useArrivalSearch';

const MAX_MATCH_COUNT = 10;

interface ArrivalMatchesProps {
  searchText: string;
  onSelect(booking: Booking): void;
}

export function ArrivalMatches({ searchText, onSelect }: ArrivalMatchesProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const matches = useArrivalSearch(searchText);
  const hiddenCount = (matches.data?.length ?? 0) - MAX_MATCH_COUNT;

  function renderMatch(booking: Booking): ReactNode {
    const { id, clientName, sessionName, startsAt, timeZone } = booking;
    const rowProps = {
      title: clientName,
      subtitle: `${formatTime(startsAt, timeZone)} · ${sessionName}`,
    };
    if (booking.status !== 'confirmed') {
      return (
        <Row
          key={id}
          {...rowProps}
          trailing={<BookingStatusPill booking={booking} />}
          onPress={() => onSelect(booking)}
        />
      );
    }
    const label = t('desk.actions.checkInNamed', { name: clientName });
    return (
      <Row
        key={id}
        {...rowProps}
        actions={
          <Button
            variant="tinted"
            size="small"
            label={t('desk.actions.checkIn')}
            accessibilityLabel={label}
            onPress={() => onSelect(booking)}
          />
        }
      />
    );
  }

  return (
    <Section title={t('desk.scanner.arrivals')}>
      <LoadableView source={matches}>
        {(bookings) =>
          bookings.length > 0 ? (
            bookings.slice(0, MAX_MATCH_COUNT).map(renderMatch)
          ) : (
            <EmptyState
              icon={SearchX}
              title={t(searchText.trim() ? 'desk.scanner.noMatch' : 'desk.scanner.noArrivals')}
              message={t('desk.scanner.noMatchHint')}
            />
          )
        }
      </LoadableView>
      {hiddenCount > 0 && (
        <Text variant="label" color="muted" className="text-center">
          {t('desk.scanner.moreArrivals', { hiddenCount })}
        </Text>
      )}
    </Section>
  );
}
