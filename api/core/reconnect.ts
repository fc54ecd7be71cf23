import { debounce } from 'es-toolkit/function';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { watchConnectivity } from '@/utility/connectivity';
import { reportError } from '@/utility/crashReports';
import { getServices } from './services';

/** A second reconnection within this time would fail the reads that the first one started. */
const MIN_RECONNECT_INTERVAL_MS = 2000;

function restartNetwork(): void {
  const { db } = getServices().firebase;
  // The SDK runs calls in order. Queueing both at once keeps a read from running between them.
  Promise.all([disableNetwork(db), enableNetwork(db)]).catch((error: unknown) =>
    reportError(error, 'reconnect Firestore')
  );
}

/** Resets Firestore's connection backoff, which grows to about a minute during an outage. */
export const reconnectFirestore = debounce(restartNetwork, MIN_RECONNECT_INTERVAL_MS, {
  edges: ['leading'],
});

/** The SDK detects a restored network only in a browser. */
export function startReconnectMonitor(): void {
  watchConnectivity((isOnline) => {
    if (isOnline) reconnectFirestore();
  });
}
