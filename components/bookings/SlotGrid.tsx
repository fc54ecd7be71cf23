import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadableView } from '@/components/ui/LoadableView';
import { Text } from '@/components/ui/Text';
import { isUpcoming } from '@/domain/bookings/seats';
import type { Business } from '@/domain/business/schemas';
import type { Facility } from '@/domain/catalogue/schemas';
import { useRecentBookings } from '@/hooks/bookings/useMyBookings';
import { useFacilitySlots, type SlotAvailability } from '@/hooks/catalogue/useSessions';
import { mapLoadable } from '@/hooks/core/loadable';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow } from '@/hooks/core/useNow';

const SLOT_STYLES = {
  available: { surface: 'border-outline bg-white', time: 'ink', status: 'success' },
  own: { surface: 'border-brand bg-brandTint', time: 'brand', status: 'brand' },
  taken: { surface: 'border-track bg-track', time: 'muted', status: 'muted' },
} as const;

interface SlotButtonProps {
  time: string;
  status: keyof typeof SLOT_STYLES;
  onPress(): void;
}

function SlotButton({ time, status, onPress }: SlotButtonProps): ReactNode {
  const { t } = useTranslation();
  const style = SLOT_STYLES[status];
  const statusText = t(`bookings.slots.${status}`);
  return (
    <View className="w-[33.33%] p-1">
      <Pressable
        role="button"
        aria-label={`${time}, ${statusText}`}
        disabled={status === 'taken'}
        onPress={() => onPress()}
        className={`min-h-16 items-center justify-center rounded-control border p-2 active:opacity-70 ${style.surface}`}>
        <Text variant="strong" color={style.time}>
          {time}
        </Text>
        <Text variant="caption" color={style.status}>
          {statusText}
        </Text>
      </Pressable>
    </View>
  );
}

interface SlotGridProps {
  business: Business;
  facility: Facility;
  date: string;
}

/** The remaining slots of a facility on one day. */
export function SlotGrid({ business, facility, date }: SlotGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  const now = useNow();
  const ownBookings = useRecentBookings().data?.filter((booking) => isUpcoming(booking, now));
  const remainingSlots = mapLoadable(useFacilitySlots(business, facility, date), (slots) =>
    slots.filter((slot) => slot.startsAt > now)
  );

  function renderSlot({ startsAt, occupant }: SlotAvailability): ReactNode {
    const isOwn = ownBookings?.some((booking) => booking.sessionId === occupant?.id);
    const occupiedStatus = isOwn ? 'own' : 'taken';
    const params = { facilityId: facility.id, date, startsAt: String(startsAt) };
    return (
      <SlotButton
        key={startsAt}
        time={formatTime(startsAt, business.timeZone)}
        status={occupant ? occupiedStatus : 'available'}
        onPress={() =>
          occupant
            ? navigation.navigate('BookSession', { sessionId: occupant.id })
            : navigation.navigate('BookSlot', params)
        }
      />
    );
  }

  return (
    <LoadableView source={remainingSlots}>
      {(slots) =>
        slots.length === 0 ? (
          <EmptyState
            icon={CalendarX}
            title={t('bookings.slots.none')}
            message={t('bookings.slots.noneHint')}
          />
        ) : (
          <View className="-m-1 flex-row flex-wrap">{slots.map(renderSlot)}</View>
        )
      }
    </LoadableView>
  );
}
