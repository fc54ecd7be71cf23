import { difference } from 'es-toolkit/array';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { HOUR_MS } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { localNotifications } from '@/utility/localNotifications';
import { useRecentBookings } from './useMyBookings';

const REMINDER_LEAD_MS = HOUR_MS;

/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 50;

/** Keeps one reminder scheduled for each confirmed booking. Reminders outlive the component. */
export function useBookingReminders(isEnabled: boolean): void {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const bookings = useRecentBookings().data;
  const scheduledIds = useRef<string[]>([]);

  useEffect(() => {
    const remindedBookings = (isEnabled && bookings ? bookings : [])
      .filter(({ status }) => status === 'confirmed')
      .filter(({ startsAt }) => startsAt - REMINDER_LEAD_MS > Date.now())
      .slice(0, MAX_REMINDER_COUNT);
    const ids = remindedBookings.map(({ id }) => id);
    difference(scheduledIds.current, ids).forEach((id) => localNotifications.cancel(id));
    if (scheduledIds.current.length === 0 && ids.length > 0) localNotifications.requestPermission();
    scheduledIds.current = ids;

    for (const { id, sessionName, businessName, startsAt, timeZone } of remindedBookings) {
      const reminder = {
        id,
        title: t('bookings.reminder.title', { sessionName, time: formatTime(startsAt, timeZone) }),
        body: t('bookings.reminder.body', { businessName }),
        path: `/bookings/${id}`,
      };
      localNotifications.schedule(reminder, startsAt - REMINDER_LEAD_MS);
    }
  }, [bookings, isEnabled, t, formatTime]);
}
