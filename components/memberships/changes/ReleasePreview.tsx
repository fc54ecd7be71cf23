import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { LoadableView } from '@/components/ui/LoadableView';
import { Text } from '@/components/ui/Text';
import type { Booking } from '@/domain/bookings/schemas';
import { isOutsideMembership } from '@/domain/memberships/endings';
import type { Membership } from '@/domain/memberships/schemas';
import { mapLoadable } from '@/hooks/core/loadable';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useCreditBookings } from '@/hooks/memberships/useMemberships';

interface ReleasePreviewProps {
  /** The membership as it will be after the change. */
  changedMembership: Membership;
  /** Rendered only once the bookings are known, so that nobody confirms without seeing them. */
  children(releasedCount: number): ReactNode;
}

function ReleasedBookings({ bookings }: { bookings: Booking[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  if (bookings.length === 0) return <Banner message={t('memberships.release.none')} />;

  return (
    <View className="gap-2 rounded-control bg-warningTint p-4">
      <Text variant="labelStrong" color="warning">
        {t('memberships.release.count', { count: bookings.length })}
      </Text>
      {bookings.map(({ id, sessionName, startsAt, timeZone }) => (
        <View key={id} className="flex-row justify-between gap-3">
          <Text variant="labelStrong" className="flex-1">
            {sessionName}
          </Text>
          <Text variant="label">{formatDateTime(startsAt, timeZone)}</Text>
        </View>
      ))}
    </View>
  );
}

/** Lists the bookings that a change of a membership releases. */
export function ReleasePreview({ changedMembership, children }: ReleasePreviewProps): ReactNode {
  const releasedBookings = mapLoadable(useCreditBookings(changedMembership), (bookings) =>
    bookings.filter(({ startsAt }) => isOutsideMembership(changedMembership, startsAt))
  );
  return (
    <LoadableView source={releasedBookings}>
      {(bookings) => (
        <>
          <ReleasedBookings bookings={bookings} />
          {children(bookings.length)}
        </>
      )}
    </LoadableView>
  );
}
