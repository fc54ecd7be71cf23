import { noticeCollection, type Notice } from '@/domain/notices/schemas';
import { createId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { queueMail } from '@/functions/mail/outbox';

interface NoticeRequest extends Pick<Notice, 'type' | 'params' | 'target'> {
  /** A derived ID makes the notice replace an earlier one that says the same. */
  id?: string;
  /** Null for a client who has no account, and therefore no inbox. */
  userId: string | null;
  /** An urgent notice is also sent by mail. */
  isUrgent?: boolean;
}

/** Writes the notice in the transaction of its cause, so that it is sent exactly once. */
export function sendNotice(
  work: UnitOfWork,
  { id = createId(), userId, isUrgent, ...content }: NoticeRequest
): void {
  if (userId === null) return;
  work.save(noticeCollection, { ...content, id, userId, readAt: null, createdAt: work.now });
  if (isUrgent) queueMail(work, { noticeId: id });
}
