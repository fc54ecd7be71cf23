import { upperFirst } from 'es-toolkit/string';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeHours } from '@/components/business/describeHours';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { Section } from '@/components/ui/Section';
import { listUpcomingClosures } from '@/domain/business/closures';
import { listWeekdaySpans, type OpeningCalendar } from '@/domain/business/openingHours';
import { getWeekday, WEEKDAYS } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';

const MAX_CLOSURES_SHOWN = 3;

export function BusinessHours({ calendar }: { calendar: OpeningCalendar }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, formatDateRange } = useFormatter();
  const today = useToday(calendar.timeZone);
  const closures = listUpcomingClosures(calendar.closedDates, today).slice(0, MAX_CLOSURES_SHOWN);

  return (
    <Section title={t('business.hours.title')}>
      {closures.map((range) => (
        <Banner
          key={range.from}
          icon={CalendarOff}
          message={t('explore.page.closure', { dates: formatDateRange(range) })}
        />
      ))}
      <DividedList>
        {WEEKDAYS.map((weekday) => (
          <DetailRow
            key={weekday}
            label={upperFirst(formatWeekday(weekday, 'long'))}
            value={describeHours(listWeekdaySpans(calendar.openingHours, weekday))}
            color={weekday === getWeekday(today) ? 'brand' : 'ink'}
          />
        ))}
      </DividedList>
    </Section>
  );
}
