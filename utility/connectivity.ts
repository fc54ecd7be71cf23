import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

/** Feeds NetInfo into TanStack Query's online state, which the whole app reads. */
export function startConnectivityMonitor(): void {
  // The default reachability probe polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false))
  );
  if (Platform.OS === 'web') {
    // In Chromium, NetInfo watches only `navigator.connection`, which can miss these events.
    window.addEventListener('online', () => void NetInfo.refresh());
    window.addEventListener('offline', () => void NetInfo.refresh());
  }
}

/** Makes TanStack Query refetch stale data when the app returns to the foreground. */
export function startForegroundMonitor(): void {
  AppState.addEventListener('change', (state) => {
    const isActive = state === 'active';
    // iOS does not report a change of network that happens while the app is suspended.
    if (isActive) void NetInfo.refresh();
    focusManager.setFocused(isActive);
  });
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function watchConnectivity(onChange: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(onChange);
}
