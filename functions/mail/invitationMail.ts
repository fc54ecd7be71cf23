import { userCollection } from '@/domain/auth/schemas';
import type { TextParams } from '@/domain/core/fields';
import { DAY_MS, HOUR_MS } from '@/domain/core/time';
import type { StaffMember } from '@/domain/staff/schemas';
import { getOpenBusiness } from '@/functions/business/getOpenBusiness';
import { consumeRateLimit, type RateLimit } from '@/functions/core/rateLimit';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { i18n } from '@/locales/i18n';
import { queueMail } from './outbox';

const SENDER_LIMIT: RateLimit = { name: 'invitationsSent', maxCount: 200, windowMs: DAY_MS };
const RECIPIENT_LIMIT: RateLimit = { name: 'invitationsReceived', maxCount: 3, windowMs: HOUR_MS };

interface InvitationMail {
  to: string;
  textKey: 'clients.invite.mail' | 'staff.invite.mail';
  params: TextParams;
}

/** `recipientKey` is the recipient's email address or user ID. */
export async function consumeInvitationLimits(
  work: UnitOfWork,
  sender: StaffMember,
  recipientKey: string
): Promise<void> {
  await consumeRateLimit(work, SENDER_LIMIT, sender.userId);
  await consumeRateLimit(work, RECIPIENT_LIMIT, `${sender.userId}/${recipientKey}`);
}

/** Mails an invitation in the sender's language, since the recipient may have no account. */
export async function queueInvitationMail(
  work: UnitOfWork,
  sender: StaffMember,
  { to, textKey, params }: InvitationMail
): Promise<void> {
  const business = await getOpenBusiness(work, sender.businessId);
  await consumeInvitationLimits(work, sender, to);

  const { locale } = await work.get(userCollection, sender.userId);
  const t = i18n.getFixedT(locale);
  const replace = { ...params, email: to, businessName: business.name };
  queueMail(work, {
    senderId: sender.userId,
    to,
    subject: t(`${textKey}.subject`, { replace }),
    text: t(`${textKey}.text`, { replace }),
  });
}
