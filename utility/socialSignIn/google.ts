import { AuthRequest, exchangeCodeAsync, makeRedirectUri, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';
import { applicationId } from '@/config/identifiers.json';
import type { ProviderToken } from '@/domain/auth/socialSignIn';
import { createId } from '@/utility/createId';
import { readResponseParam } from './authorization';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const REQUEST_OPTIONS = { scopes: ['openid', 'email'], prompt: Prompt.SelectAccount };

/** A web client cannot exchange a code without its secret, so it asks for the token directly. */
async function runImplicitFlow(clientId: string): Promise<string | null> {
  const request = new AuthRequest({
    ...REQUEST_OPTIONS,
    clientId,
    redirectUri: makeRedirectUri(),
    responseType: 'id_token',
    usePKCE: false,
    extraParams: { nonce: createId() },
  });
  return readResponseParam(await request.promptAsync(DISCOVERY), 'id_token');
}

async function runCodeFlow(clientId: string): Promise<string | null> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({ ...REQUEST_OPTIONS, clientId, redirectUri });
  const code = readResponseParam(await request.promptAsync(DISCOVERY), 'code');
  if (code === null) return null;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const tokens = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, DISCOVERY);
  if (!tokens.idToken) throw new Error('The token response has no id_token parameter');
  return tokens.idToken;
}

export async function requestGoogleToken(clientId: string): Promise<ProviderToken | null> {
  const runFlow = Platform.OS === 'web' ? runImplicitFlow : runCodeFlow;
  const idToken = await runFlow(clientId);
  return idToken === null ? null : { provider: 'google', idToken };
}
