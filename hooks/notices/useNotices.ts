import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { buildNoticesQuery, buildUnreadNoticesQuery, markNoticesRead } from '@/api/notices';
import type { Notice } from '@/domain/notices/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useLivePagedQuery, useLiveQuery } from '@/hooks/core/useLiveData';

/** Watches the latest unread notices. Returns undefined until the server has answered. */
export function useUnreadNotices(): Notice[] | undefined {
  return useLiveQuery(buildUnreadNoticesQuery(useIdentity().userId)).data;
}

interface Inbox {
  notices: PagedLoadable<Notice>;
  /** Returns whether `notice` was unread when the inbox was opened. */
  isNew(notice: Notice): boolean;
}

/** Watches the user's notices, and marks them as read while `isVisible` is true. */
export function useInbox(isVisible: boolean): Inbox {
  const [openedAt] = useState(Date.now);
  const notices = useLivePagedQuery(buildNoticesQuery(useIdentity().userId));
  const unreadNotices = useUnreadNotices();
  const isOnline = useIsOnline();

  useEffect(() => {
    // After a failure the notices stay unread, and the next visit marks them.
    if (isVisible && isOnline && unreadNotices?.length) markNoticesRead(unreadNotices).catch(noop);
  }, [isVisible, isOnline, unreadNotices]);

  return { notices, isNew: ({ readAt }) => readAt === null || readAt >= openedAt };
}
