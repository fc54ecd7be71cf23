import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

/** Feeds NetInfo into TanStack Query's online state, which the whole app reads. */
export function startConnectivityMonitor(): void {
  // The default reachability probe polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false))
  );
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function watchConnectivity(onChange: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(onChange);
}
