import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { userCollection } from '@/domain/auth/schemas';
import { toLocale } from '@/domain/core/locale';
import { DAY_MS } from '@/domain/core/time';
import { noticeCollection, type Notice } from '@/domain/notices/schemas';
import { preferencesCollection } from '@/domain/settings/schemas';
import { findDocument, getCollection } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import type { Mail } from '@/functions/mail/mailer';
import { i18n } from '@/locales/i18n';

/** For each recipient and notice type. The inbox still receives every notice. */
export const DAILY_NOTICE_MAIL_LIMIT = 30;

/** Counts earlier notices, since parallel deliveries would contend for a rate limit's counter. */
async function isOverMailLimit(db: Firestore, notice: Notice): Promise<boolean> {
  const earlierNotices = await getCollection(db, noticeCollection)
    .where('userId', '==', notice.userId)
    .where('type', '==', notice.type)
    .where('createdAt', '>', notice.createdAt - DAY_MS)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .startAfter(notice.createdAt, notice.id)
    .count()
    .get();
  return earlierNotices.data().count >= DAILY_NOTICE_MAIL_LIMIT;
}

/** Returns null when the recipient no longer exists, has switched mail off, or is over the limit. */
export async function renderNoticeMail(
  { db, auth }: Ports,
  noticeId: string
): Promise<Mail | null> {
  const notice = await findDocument(db, noticeCollection, noticeId);
  if (!notice) return null;

  const [profile, preferences, { users }, isOverLimit] = await Promise.all([
    findDocument(db, userCollection, notice.userId),
    findDocument(db, preferencesCollection, notice.userId),
    auth.getUsers([{ uid: notice.userId }]),
    isOverMailLimit(db, notice),
  ]);
  const email = users[0]?.email;
  if (!email || preferences?.noticeEmails === false || isOverLimit) return null;

  const t = i18n.getFixedT(toLocale(profile?.locale));
  return {
    to: email,
    subject: t(`noticeTypes.${notice.type}.title`, notice.params),
    text: t(`noticeTypes.${notice.type}.body`, notice.params),
  };
}
