import * as logger from 'firebase-functions/logger';
import { requestSignInCodeContract } from '@/domain/auth/contracts';
import { CODE_LIFETIME_MINUTES } from '@/domain/auth/signInCode';
import type { Locale } from '@/domain/core/locale';
import { Refusal } from '@/domain/core/refusal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import { defineCallable } from '@/functions/core/callable';
import { createId } from '@/functions/core/documents';
import { consumeRateLimit } from '@/functions/core/rateLimit';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { Mailer } from '@/functions/mail/mailer';
import { i18n } from '@/locales/i18n';
import { generateCode, getSignInCodeId, hashCode, signInCodeCollection } from './signInCodes';

const ADDRESS_BURST_LIMIT = { name: 'signInAddressBurst', maxCount: 5, windowMs: 15 * MINUTE_MS };
const ADDRESS_DAILY_LIMIT = { name: 'signInAddressDaily', maxCount: 20, windowMs: DAY_MS };
/** Allows a whole class to sign up on a club's Wi-Fi. */
const NETWORK_LIMIT = { name: 'signInNetwork', maxCount: 60, windowMs: HOUR_MS };

const IPV6_PREFIX_GROUP_COUNT = 4;

/** An IPv6 caller controls a whole /64 prefix, so the prefix identifies the caller. */
function getNetworkKey(ipAddress: string): string {
  if (ipAddress.includes('.')) return ipAddress;
  return ipAddress.replace(/::.*/, '').split(':', IPV6_PREFIX_GROUP_COUNT).join(':');
}

/** Bypasses the mail outbox, which would store the code in plain text. */
async function sendCodeMail(
  mailer: Mailer,
  email: string,
  code: string,
  locale: Locale
): Promise<void> {
  const t = i18n.getFixedT(locale);
  try {
    await mailer.sendMail({
      to: email,
      subject: t('auth.mail.subject', { code }),
      text: t('auth.mail.body', { code, minutes: CODE_LIFETIME_MINUTES }),
    });
  } catch (error) {
    logger.warn('The SMTP server did not accept a sign-in mail', error);
    throw new Refusal('code_not_sent');
  }
}

/** Never looks up the account, so that neither the reply nor its timing reveals one. */
export const requestSignInCode = defineCallable(
  requestSignInCodeContract,
  async ({ email, locale }, context) => {
    await runUnitOfWork(context, async (work) => {
      await consumeRateLimit(work, NETWORK_LIMIT, getNetworkKey(context.ipAddress));
      await consumeRateLimit(work, ADDRESS_DAILY_LIMIT, email);
      await consumeRateLimit(work, ADDRESS_BURST_LIMIT, email);
    });

    const code = generateCode();
    const salt = createId();
    const codeHash = await hashCode(code, salt);
    await runUnitOfWork(context, async (work) =>
      work.save(signInCodeCollection, {
        id: getSignInCodeId(email),
        salt,
        codeHash,
        failedAttemptCount: 0,
        redeemedRequestId: null,
        expiresAt: work.now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      })
    );
    await sendCodeMail(context.mailer, email, code, locale);
    return null;
  }
);
