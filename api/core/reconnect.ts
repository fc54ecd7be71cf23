import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { watchConnectivity } from '@/utility/connectivity';
import { reportError } from '@/utility/crashReports';
import { getServices } from './services';

/** Resets Firestore's connection backoff, which grows to about a minute during an outage. */
export function reconnectFirestore(): void {
  const { db } = getServices().firebase;
  // The SDK runs calls in order. Queueing both at once keeps a read from running between them.
  Promise.all([disableNetwork(db), enableNetwork(db)]).catch((error: unknown) =>
    reportError(error, 'reconnect Firestore')
  );
}

/** The SDK detects a restored network only in a browser. */
export function startReconnectMonitor(): void {
  watchConnectivity((isOnline) => {
    if (isOnline) reconnectFirestore();
  });
}
