import { useState } from 'react';
import type { Business } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { groupSessionsByDate, isScheduledClass } from '@/domain/catalogue/sessions';
import { addToDate, getCalendarRange, toLocalDate } from '@/domain/core/time';
import { useSessions } from '@/hooks/catalogue/useSessions';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useNow } from '@/hooks/core/useNow';

interface ClassSchedule {
  today: string;
  date: string;
  selectDate(date: string): void;
  /** The classes of `date` that have not started. */
  classes: Loadable<Session[]>;
}

/** Opens on the first of the next seven days that has a class left. */
export function useClassSchedule(business: Business): ClassSchedule {
  const now = useNow();
  const [selectedDate, selectDate] = useState<string | null>(null);
  const today = toLocalDate(now, business.timeZone);
  const initialRange = { from: today, to: addToDate(today, { days: 6 }) };
  const range =
    selectedDate && selectedDate > initialRange.to
      ? getCalendarRange(selectedDate, 'week')
      : initialRange;

  const classesByDate = mapLoadable(useSessions(business, range), (sessions) => {
    const classes = sessions.filter(
      (session) => isScheduledClass(session) && session.startsAt > now
    );
    return groupSessionsByDate(classes, business.timeZone);
  });
  const [firstDate = today] = Object.keys(classesByDate.data ?? {});
  const date = selectedDate ?? firstDate;
  return {
    today,
    date,
    selectDate,
    classes: mapLoadable(classesByDate, (data) => data[date] ?? []),
  };
}
