import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { createFirebaseClients } from '@/api/core/firebase';
import { registerApp } from '@/app/registerApp';
import { useIdentityStore } from '@/store/account';
import { loadAccountStores } from '@/store/createAccountStore';
import { selectCity } from '@/store/explore';
import { queryClient } from '@/store/queryClient';
import { useWorkspaceStore } from '@/store/workspace';
import { accountDocuments, NOW, USER_ID } from '../fixtures/account';
import { clientDocuments } from '../fixtures/clients';
import { business, clubDocuments } from '../fixtures/club';
import { communityDocuments } from '../fixtures/community';
import { recordDocuments } from '../fixtures/records';
import { waitForIdle } from './device';
import { auth } from './firebase/auth';
import { setDocuments } from './firebase/firestore';

const SIGNED_IN_USER = {
  uid: USER_ID,
  email: 'owner@example.com',
  emailVerified: true,
  getIdTokenResult: async () => ({ claims: { moderator: true } }),
};

export function enterBusinessWorkspace() {
  const clubs = [{ business, staff: clubDocuments.staff[0] }];
  useWorkspaceStore.setState({ clubs, activeBusinessId: business.id });
}

export function selectClubCity() {
  selectCity({ id: 1, name: { en: 'Madrid' }, lat: business.lat, lng: business.lng });
}

function createDefaultServices() {
  return { firebase: createFirebaseClients({}), billing: null, cardPayments: null };
}

async function startApp(createServices) {
  queryClient.clear();
  useIdentityStore.setState({ identity: undefined });
  registerApp(createServices);
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await waitForIdle();
}

/**
 * Starts the whole app on an empty device through the link `path`. `documents` replaces fixture
 * collections, and `prepareDevice` fills the account's stores as an earlier launch would have.
 */
export async function launchApp(path, options = {}) {
  const { user = SIGNED_IN_USER, documents, prepareDevice, createServices } = options;
  jest.setSystemTime(NOW);
  Linking.getInitialURL.mockResolvedValue(`rallyset://${path}`);
  auth.currentUser = user;
  setDocuments({
    ...accountDocuments,
    ...clientDocuments,
    ...clubDocuments,
    ...communityDocuments,
    ...recordDocuments,
    ...documents,
  });

  await AsyncStorage.clear();
  await loadAccountStores(USER_ID);
  prepareDevice?.();
  await startApp(createServices ?? createDefaultServices);
}

/** Starts the app again with what the device has stored. */
export async function restartApp() {
  screen.unmount();
  await startApp(createDefaultServices);
}
