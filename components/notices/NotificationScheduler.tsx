import { useLinkTo } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { useIdentity, usePreferences } from '@/hooks/auth/useAccount';
import { useBookingReminders } from '@/hooks/bookings/useBookingReminders';
import { useNoticeAlerts } from '@/hooks/notices/useNoticeAlerts';
import { useIdentityStore } from '@/store/account';
import { localNotifications } from '@/utility/localNotifications';

/** Mounted once. Schedules the account's notifications, displays them and opens their links. */
export function NotificationScheduler(): ReactNode {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { userId } = useIdentity();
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

  // Not an unmount cleanup: Android also unmounts the app when its activity is closed.
  useEffect(
    () =>
      useIdentityStore.subscribe(({ identity }) => {
        if (identity?.userId !== userId) localNotifications.cancelAll();
      }),
    [userId]
  );

  return null;
}
