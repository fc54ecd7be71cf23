import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Business } from '@/domain/business/schemas';
import { layOutDay, listVisibleHours } from '@/domain/catalogue/dayLayout';
import type { Session } from '@/domain/catalogue/schemas';
import { getOccupancyRatio, groupSessionsByDate } from '@/domain/catalogue/sessions';
import { listDates, type DateRange } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';
import { HOUR_HEIGHT, SessionGridBlock } from './SessionGridBlock';

interface DayHeadingProps {
  business: Business;
  date: string;
  sessions: Session[];
  onPress(): void;
}

function DayHeading({ business, date, sessions, onPress }: DayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatter();
  const isToday = useToday(business.timeZone) === date;
  const ratio = getOccupancyRatio(sessions);
  const occupancy =
    ratio === null ? null : t('catalogue.timetable.booked', { percent: formatPercent(ratio) });
  return (
    <Touchable
      onPress={onPress}
      className={`min-h-12 flex-1 items-center justify-center rounded-thumbnail py-1.5 ${isToday ? 'bg-brand' : ''}`}>
      <Text variant="labelStrong" color={isToday ? 'white' : 'ink'}>
        {formatDate(date, 'weekdayDayMonth')}
      </Text>
      <Text variant="caption" color={isToday ? 'white' : 'muted'}>
        {business.closedDates.includes(date) ? t('business.hours.closed') : occupancy}
      </Text>
    </Touchable>
  );
}

interface WeekGridProps {
  business: Business;
  range: DateRange;
  sessions: Session[];
  onOpenSession(session: Session): void;
  onOpenDay(date: string): void;
}

/** A week as columns of days on an axis of hours, for wide windows. */
export function WeekGrid({
  business,
  range,
  sessions,
  onOpenSession,
  onOpenDay,
}: WeekGridProps): ReactNode {
  const { timeZone } = business;
  const sessionsByDate = groupSessionsByDate(sessions, timeZone);
  const days = listDates(range).map((date) => ({
    date,
    blocks: layOutDay(sessionsByDate[date] ?? [], timeZone),
  }));
  const hours = listVisibleHours(days.flatMap((day) => day.blocks));
  const [firstHour = 0] = hours;

  return (
    <ScrollView stickyHeaderIndices={[0]}>
      <View className="bg-white">
        <View className="flex-row pb-2 pl-16 pr-4">
          {days.map(({ date }) => (
            <DayHeading
              key={date}
              business={business}
              date={date}
              sessions={sessionsByDate[date] ?? []}
              onPress={() => onOpenDay(date)}
            />
          ))}
        </View>
      </View>
      <View className="mx-4 mb-6">
        {hours.map((hour) => (
          <View
            key={hour}
            aria-hidden
            className="border-t border-line pt-1"
            style={{ height: HOUR_HEIGHT }}>
            <Text
              variant="caption"
              color="muted">{`${String(hour % 24).padStart(2, '0')}:00`}</Text>
          </View>
        ))}
        <View className="absolute inset-y-0 left-12 right-0 flex-row">
          {days.map(({ date, blocks }) => (
            <View
              key={date}
              className={`flex-1 border-l border-line ${business.closedDates.includes(date) ? 'bg-track' : ''}`}>
              {blocks.map((block) => (
                <SessionGridBlock
                  key={block.session.id}
                  block={block}
                  firstHour={firstHour}
                  timeZone={timeZone}
                  onPress={() => onOpenSession(block.session)}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}
