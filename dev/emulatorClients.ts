import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients, type FirebaseClients } from '@/api/core/firebase';
import { requireSettings } from '@/domain/core/settings';
import type { StackConfig } from './stack/config';

/** Connects to the emulators of the stack that bundled this app. */
export function createEmulatorClients(): FirebaseClients {
  const settings = requireSettings({ EXPO_PUBLIC_STACK: process.env.EXPO_PUBLIC_STACK });
  const { projectId, publicHost, ports } = JSON.parse(settings.EXPO_PUBLIC_STACK) as StackConfig;

  const clients = createFirebaseClients({ projectId, apiKey: projectId });
  connectAuthEmulator(clients.auth, `http://${publicHost}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.db, publicHost, ports.firestore);
  connectFunctionsEmulator(clients.functions, publicHost, ports.functions);
  return clients;
}
