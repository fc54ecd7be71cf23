import { useEffect, useRef } from 'react';
import { describeNotice } from '@/utility/describeNotice';
import { localNotifications } from '@/utility/localNotifications';
import { useUnreadNotices } from './useNotices';

/** Shows a notification for each notice that arrives while the app runs. */
export function useNoticeAlerts(isEnabled: boolean): void {
  const unreadNotices = useUnreadNotices();
  const latestCreatedAt = useRef<number | null>(null);

  useEffect(() => {
    if (!unreadNotices) return;
    const previousCreatedAt = latestCreatedAt.current;
    latestCreatedAt.current = Math.max(previousCreatedAt ?? 0, unreadNotices[0]?.createdAt ?? 0);
    if (previousCreatedAt === null || !isEnabled) return;

    for (const notice of unreadNotices.filter(({ createdAt }) => createdAt > previousCreatedAt)) {
      localNotifications.show({ ...describeNotice(notice), id: notice.id, path: '/inbox' });
    }
  }, [unreadNotices, isEnabled]);
}
