import { userCollection } from '@/domain/auth/schemas';
import { toLocale } from '@/domain/core/locale';
import { noticeCollection } from '@/domain/notices/schemas';
import { preferencesCollection } from '@/domain/settings/schemas';
import { findDocument } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import type { Mail } from '@/functions/mail/mailer';
import { i18n } from '@/locales/i18n';

/** Returns null when the recipient no longer exists or has switched notice mail off. */
export async function renderNoticeMail(
  { db, auth }: Ports,
  noticeId: string
): Promise<Mail | null> {
  const notice = await findDocument(db, noticeCollection, noticeId);
  if (!notice) return null;

  const [profile, preferences, { users }] = await Promise.all([
    findDocument(db, userCollection, notice.userId),
    findDocument(db, preferencesCollection, notice.userId),
    auth.getUsers([{ uid: notice.userId }]),
  ]);
  const email = users[0]?.email;
  if (!email || preferences?.noticeEmails === false) return null;

  const t = i18n.getFixedT(toLocale(profile?.locale));
  return {
    to: email,
    subject: t(`noticeTypes.${notice.type}.title`, notice.params),
    text: t(`noticeTypes.${notice.type}.body`, notice.params),
  };
}
