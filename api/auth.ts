import AsyncStorage from '@react-native-async-storage/async-storage';
import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  type User,
} from 'firebase/auth';
import type { ProviderToken, SocialProvider } from '@/domain/auth/socialSignIn';
import { Refusal } from '@/domain/core/refusal';
import { reportError } from '@/utility/crashReports';
import { runRequest } from './core/errors';
import type { Unsubscribe } from './core/listeners';
import { getServices } from './core/services';

export interface Identity {
  userId: string;
  email: string | null;
}

const PROVIDER_IDS: Record<SocialProvider, string> = { apple: 'apple.com', google: 'google.com' };
const LAST_IDENTITY_KEY = 'lastIdentity';
const RESTORE_TIMEOUT_MS = 2000;

/** An unverified account is replaced when its address is verified, so the app never opens one. */
function toIdentity(user: User | null): Identity | null {
  return user?.emailVerified ? { userId: user.uid, email: user.email } : null;
}

async function readLastIdentity(): Promise<Identity | null> {
  const storedText = await AsyncStorage.getItem(LAST_IDENTITY_KEY);
  return storedText === null ? null : (JSON.parse(storedText) as Identity);
}

async function saveLastIdentity(identity: Identity | null): Promise<void> {
  try {
    if (identity) await AsyncStorage.setItem(LAST_IDENTITY_KEY, JSON.stringify(identity));
    else await AsyncStorage.removeItem(LAST_IDENTITY_KEY);
  } catch (error) {
    reportError(error, 'save last identity');
  }
}

/** Calls `onChange` with the restored or new identity, and with null when signed out. */
export function watchIdentity(onChange: (identity: Identity | null) => void): Unsubscribe {
  let currentIdentity: Identity | null | undefined;

  function setIdentity(identity: Identity | null): void {
    if (identity && identity.userId === currentIdentity?.userId) return;
    currentIdentity = identity;
    onChange(identity);
  }

  // Firebase first asks the server about a stored user, for up to a minute on a weak signal.
  const timer = setTimeout(async () => {
    const lastIdentity = await readLastIdentity();
    if (lastIdentity && currentIdentity === undefined) setIdentity(lastIdentity);
  }, RESTORE_TIMEOUT_MS);

  const unsubscribe = onAuthStateChanged(getServices().firebase.auth, (user) => {
    const identity = toIdentity(user);
    void saveLastIdentity(identity);
    setIdentity(identity);
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function exchangeCustomToken(customToken: string): Promise<void> {
  return runRequest('exchange custom token', async () => {
    await signInWithCustomToken(getServices().firebase.auth, customToken);
  });
}

function rethrowProviderError(error: unknown): never {
  const code = error instanceof FirebaseError ? error.code : null;
  if (code === AuthErrorCodes.NEED_CONFIRMATION) throw new Refusal('provider_email_unverified');
  if (code === AuthErrorCodes.USER_DISABLED) throw new Refusal('account_disabled');
  throw error;
}

export function exchangeProviderToken({ provider, ...token }: ProviderToken): Promise<void> {
  return runRequest('exchange provider token', async () => {
    const { auth } = getServices().firebase;
    const credential = new OAuthProvider(PROVIDER_IDS[provider]).credential(token);
    const { user } = await signInWithCredential(auth, credential).catch(rethrowProviderError);
    if (user.emailVerified) return;
    await signOut(auth);
    throw new Refusal('provider_email_unverified');
  });
}

/** Works without a connection. */
export function signOutUser(): Promise<void> {
  return signOut(getServices().firebase.auth);
}
