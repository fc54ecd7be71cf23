import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { APPLE_APP_REDIRECT_URI, type ProviderToken } from '@/domain/auth/socialSignIn';
import { createId } from '@/utility/createId';
import { readResponseParam } from './authorization';

const DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };

/** Apple posts its response to the function at `redirectUri`, which forwards it to the app. */
export async function requestAppleToken(
  clientId: string,
  redirectUri: string
): Promise<ProviderToken | null> {
  const rawNonce = createId();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['email'],
    responseType: 'code id_token',
    usePKCE: false,
    extraParams: { nonce, response_mode: 'form_post' },
  });

  const authorizationUrl = await request.makeAuthUrlAsync(DISCOVERY);
  const session = await openAuthSessionAsync(authorizationUrl, APPLE_APP_REDIRECT_URI);
  if (session.type !== 'success') return null;

  const idToken = readResponseParam(request.parseReturnUrl(session.url), 'id_token');
  return idToken === null ? null : { provider: 'apple', idToken, rawNonce };
}
