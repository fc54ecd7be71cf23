import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { exchangeCustomToken, exchangeProviderToken } from '@/api/auth';
import { setServices } from '@/api/core/services';
import { createAccount } from '@/dev/fixtures/auth';
import { createLocalPorts } from '@/dev/localPorts';
import { getSmtpUrl, getTestConfig } from '@/dev/stack/config';
import { createId } from '@/functions/core/documents';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { requestCode, verifyCode } from '@/test/support/signInCodes';

jest.mock('@/utility/connectivity', () => ({ isOnline: () => true }));
jest.mock('@/utility/crashReports', () => ({ reportError: jest.fn() }));

const backend = setUpBackend();
let auth;
let email;

beforeEach(() => {
  // The Auth emulator serves every client SDK from its default project, which is never cleared.
  const config = getTestConfig();
  const { projectId } = config;
  backend.auth = createLocalPorts(projectId, getSmtpUrl(config)).auth;
  email = `${createId()}@example.com`;
  auth = getAuth(initializeApp({ projectId, apiKey: projectId }));
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  setServices({ firebase: { auth } });
});

afterEach(() => deleteApp(auth.app));

async function signInWithCode() {
  const code = await requestCode(backend, email);
  const { customToken } = await verifyCode(backend, email, code);
  await exchangeCustomToken(customToken);
  return auth.currentUser;
}

async function signInWithProvider(provider, isEmailVerified) {
  const idToken = JSON.stringify({ sub: email, email, email_verified: isEmailVerified });
  await exchangeProviderToken({ provider, idToken });
  return auth.currentUser;
}

test('a first sign-in by code creates an account with a verified address', async () => {
  expect(await signInWithCode()).toMatchObject({ email, emailVerified: true });
});

test('a sign-in by code opens the existing account', async () => {
  const account = await createAccount(backend, { email });

  expect((await signInWithCode()).uid).toBe(account.userId);
});

test.each(['google', 'apple'])('%s opens the account that a code created', async (provider) => {
  const { uid } = await signInWithCode();
  await auth.signOut();

  expect((await signInWithProvider(provider, true)).uid).toBe(uid);
});

test('a code opens the account that a provider created', async () => {
  const { uid } = await signInWithProvider('google', true);
  await auth.signOut();

  expect((await signInWithCode()).uid).toBe(uid);
});

test('a provider account with an unverified address is not signed in', async () => {
  await expectRefusal(signInWithProvider('google', false), 'provider_email_unverified');

  expect(auth.currentUser).toBeNull();
});

test("an earlier password registration gives no access to the owner's account", async () => {
  const { user: earlierUser } = await createUserWithEmailAndPassword(auth, email, 'password1');

  const owner = await signInWithCode();

  expect(owner.uid).not.toBe(earlierUser.uid);
  await expect(signInWithEmailAndPassword(auth, email, 'password1')).rejects.toThrow();
});

test("an earlier unverified provider gives no access to the owner's account", async () => {
  await expectRefusal(signInWithProvider('google', false), 'provider_email_unverified');
  const earlierUser = await backend.auth.getUserByEmail(email);

  const owner = await signInWithCode();

  expect(owner.uid).not.toBe(earlierUser.uid);
  await expectRefusal(signInWithProvider('google', false), 'provider_email_unverified');
});
