import { z } from 'zod';
import { APPLE_APP_REDIRECT_URI } from '@/domain/auth/socialSignIn';

const stateSchema = z.string().max(200);

const appleResponseSchema = z
  .union([
    z.object({ state: stateSchema, id_token: z.string().max(4000) }),
    z.object({ state: stateSchema, error: z.string().max(200) }),
  ])
  .catch({ state: '', error: 'invalid_request' });

/**
 * Apple returns an email address only in a form posted to an HTTPS URL. This builds the link that
 * passes `formBody` on to the app. The token is useless without the nonce that the app holds.
 */
export function buildAppleRedirectUrl(formBody: unknown): string {
  return `${APPLE_APP_REDIRECT_URI}?${new URLSearchParams(appleResponseSchema.parse(formBody))}`;
}
