import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SessionRow } from '@/components/catalogue/SessionRow';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { DayStrip } from '@/components/ui/DayStrip';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadableView } from '@/components/ui/LoadableView';
import { buildRentalSession } from '@/domain/catalogue/facilitySlots';
import type { Facility, Session } from '@/domain/catalogue/schemas';
import { isScheduledClass } from '@/domain/catalogue/sessions';
import { useClub } from '@/hooks/business/useClub';
import { useFacilities } from '@/hooks/catalogue/useCatalogue';
import { useFacilitySlots, useSessions } from '@/hooks/catalogue/useSessions';
import { mapLoadable } from '@/hooks/core/loadable';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow, useToday } from '@/hooks/core/useNow';
import { createId } from '@/utility/createId';

interface SeatOptionsProps {
  date: string;
  /** For a facility slot, the session is a rental that is not stored yet. */
  onSelect(session: Session): void;
}

function NoSeats(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarX}
      title={t('desk.walkIn.noSeats')}
      message={t('bookings.slots.noneHint')}
    />
  );
}

function ClassOptions({ date, onSelect }: SeatOptionsProps): ReactNode {
  const { business } = useClub();
  const now = useNow();
  const classes = mapLoadable(useSessions(business, { from: date, to: date }), (sessions) =>
    sessions.filter((session) => isScheduledClass(session) && session.endsAt > now)
  );

  function renderClass(session: Session): ReactNode {
    return (
      <SessionRow
        key={session.id}
        session={session}
        timeZone={business.timeZone}
        onPress={() => onSelect(session)}
      />
    );
  }
  return (
    <LoadableView source={classes}>
      {(sessions) => (sessions.length > 0 ? sessions.map(renderClass) : <NoSeats />)}
    </LoadableView>
  );
}

function SlotOptions({
  facility,
  date,
  onSelect,
}: SeatOptionsProps & { facility: Facility }): ReactNode {
  const { formatTime } = useFormatter();
  const { business } = useClub();
  const now = useNow();
  const freeSlots = mapLoadable(useFacilitySlots(business, facility, date), (slots) =>
    slots.filter((slot) => !slot.occupant && slot.endsAt > now)
  );

  return (
    <LoadableView source={freeSlots}>
      {(slots) =>
        slots.length === 0 ? (
          <NoSeats />
        ) : (
          <View className="-m-1 flex-row flex-wrap">
            {slots.map((slot) => (
              <View key={slot.startsAt} className="w-1/4 p-1">
                <Button
                  variant="secondary"
                  size="small"
                  label={formatTime(slot.startsAt, business.timeZone)}
                  onPress={() => onSelect(buildRentalSession(createId(), facility, slot))}
                />
              </View>
            ))}
          </View>
        )
      }
    </LoadableView>
  );
}

/** Chooses a class or a free facility slot on any day. */
export function SeatPicker({ onSelect }: Pick<SeatOptionsProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const today = useToday(business.timeZone);
  const facilities = useFacilities(business.id).data?.filter(({ archived }) => !archived) ?? [];
  const [date, setDate] = useState(today);
  const [facilityId, setFacilityId] = useState<string | null>(null);
  const facility = facilities.find(({ id }) => id === facilityId);
  const options = [
    { value: null, label: t('desk.walkIn.classes') },
    ...facilities.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <DayStrip date={date} today={today} minimumDate={today} onChange={setDate} />
      {facilities.length > 0 && (
        <FilterChips
          label={t('desk.walkIn.session')}
          options={options}
          value={facilityId}
          onChange={setFacilityId}
        />
      )}
      {facility ? (
        <SlotOptions facility={facility} date={date} onSelect={onSelect} />
      ) : (
        <ClassOptions date={date} onSelect={onSelect} />
      )}
    </>
  );
}
