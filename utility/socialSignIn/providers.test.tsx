import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { APPLE_CLIENT, GOOGLE_CLIENT_IDS } from '@/config/settings';
import { buildAppleRedirectUrl } from '@/functions/auth/appleRedirect';
import { listConfiguredProviders } from './providers';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));

let authorizationParams;

beforeEach(() => {
  Object.assign(GOOGLE_CLIENT_IDS, { ios: 'ios-id', android: 'android-id', web: 'web-id' });
  Object.assign(APPLE_CLIENT, { servicesId: 'apple-id', redirectUrl: 'https://relay.example' });
  globalThis.fetch = jest.fn(async () =>
    Response.json({ access_token: 'access-token', id_token: 'google-token' })
  );
});

function mockBrowserRedirect(buildRedirectUrl) {
  openAuthSessionAsync.mockImplementation(async (url) => {
    authorizationParams = Object.fromEntries(new URL(url).searchParams);
    return { type: 'success', url: buildRedirectUrl(authorizationParams) };
  });
}

function requestToken(providerName) {
  const provider = listConfiguredProviders().find(({ name }) => name === providerName);
  return provider.requestToken();
}

test('a provider without settings for this platform is not offered', () => {
  GOOGLE_CLIENT_IDS[Platform.OS] = undefined;
  APPLE_CLIENT.redirectUrl = '';

  expect(listConfiguredProviders()).toEqual([]);
});

test("Google's code is exchanged for an ID token with the PKCE verifier", async () => {
  mockBrowserRedirect(({ redirect_uri, state }) => `${redirect_uri}?state=${state}&code=abc`);

  const token = await requestToken('google');

  const verifier = new URLSearchParams(fetch.mock.lastCall[1].body).get('code_verifier');
  expect(token).toEqual({ provider: 'google', idToken: 'google-token' });
  expect(authorizationParams).toMatchObject({
    client_id: `${Platform.OS}-id`,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
});

test("Apple's token comes with the nonce whose hash was sent", async () => {
  mockBrowserRedirect(({ state }) => buildAppleRedirectUrl({ state, id_token: 'apple-token' }));

  const { idToken, rawNonce } = await requestToken('apple');

  expect(idToken).toBe('apple-token');
  expect(authorizationParams.nonce).toBe(createHash('sha256').update(rawNonce).digest('hex'));
});

describe.each(['google', 'apple'])('%s', (providerName) => {
  test('closing the browser is not an error', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

    expect(await requestToken(providerName)).toBeNull();
  });

  test('declining consent is not an error', async () => {
    mockBrowserRedirect(({ state }) => `rallyset://done?state=${state}&error=access_denied`);

    expect(await requestToken(providerName)).toBeNull();
  });

  test('a response to another request is rejected', async () => {
    mockBrowserRedirect(() => 'rallyset://done?state=other&code=abc&id_token=token');

    await expect(requestToken(providerName)).rejects.toMatchObject({ code: 'state_mismatch' });
  });
});
