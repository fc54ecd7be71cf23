import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { createFirebaseClients } from './firebase';

jest.unmock('firebase/auth');

const FIREBASE_OPTIONS = { apiKey: 'key', projectId: 'demo' };
const ID_TOKEN = `header.${btoa(JSON.stringify({ sub: 'user' }))}.signature`;

test('a sign-in survives a restart without a connection', async () => {
  // One body answers both the token exchange and the account look-up.
  const body = {
    idToken: ID_TOKEN,
    refreshToken: 'token',
    expiresIn: '3600',
    users: [{ localId: 'user' }],
  };
  globalThis.fetch = jest.fn(async () => Response.json(body));
  const { auth } = createFirebaseClients(FIREBASE_OPTIONS);
  await signInWithCustomToken(auth, 'custom-token');
  await deleteApp(auth.app);

  fetch.mockRejectedValue(new TypeError('Network request failed'));
  const { auth: restartedAuth } = createFirebaseClients(FIREBASE_OPTIONS);
  await restartedAuth.authStateReady();

  expect(restartedAuth.currentUser.uid).toBe('user');
});
