import { useLinkTo } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { usePreferences } from '@/hooks/auth/useAccount';
import { useBookingReminders } from '@/hooks/bookings/useBookingReminders';
import { useNoticeAlerts } from '@/hooks/notices/useNoticeAlerts';
import { localNotifications } from '@/utility/localNotifications';

/** Mounted once. Schedules the account's notifications, displays them and opens their links. */
export function NotificationScheduler(): ReactNode {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { bookingReminders, noticeAlerts } = usePreferences();
  useBookingReminders(bookingReminders);
  useNoticeAlerts(noticeAlerts);

  useEffect(() => localNotifications.watchPresses(linkTo), [linkTo]);

  useEffect(
    () =>
      localNotifications.watchForeground(({ title, path }) =>
        showToast(
          title,
          path ? { label: t('notices.open'), onPress: () => linkTo(path) } : undefined
        )
      ),
    [linkTo, t]
  );

  return null;
}
