import { noticeCollection, type Notice } from '@/domain/notices/schemas';
import type { QuerySpec } from './core/query';
import { commitWrites } from './core/writes';

const MAX_UNREAD_COUNT = 30;

export function buildNoticesQuery(userId: string): QuerySpec<Notice> {
  return {
    collection: noticeCollection,
    where: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
  };
}

export function buildUnreadNoticesQuery(userId: string): QuerySpec<Notice> {
  const query = buildNoticesQuery(userId);
  return { ...query, where: [...query.where, ['readAt', '==', null]], limit: MAX_UNREAD_COUNT };
}

export function markNoticesRead(notices: Notice[]): Promise<void> {
  const readAt = Date.now();
  return commitWrites((batch) =>
    notices.forEach(({ id }) => batch.update(noticeCollection, id, { readAt }))
  );
}
