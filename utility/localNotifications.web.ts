import { noop } from 'es-toolkit/function';
import type { LocalNotification, LocalNotifications } from './localNotifications.types';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const listeners = new Set<(notification: LocalNotification) => void>();

function showNotification(notification: LocalNotification): void {
  timers.delete(notification.id);
  listeners.forEach((listener) => listener(notification));
}

function cancelNotification(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** A browser shows notifications inside the open page, which needs no permission. */
export const localNotifications: LocalNotifications = {
  requestPermission: noop,
  show: showNotification,

  schedule(notification, timestamp) {
    cancelNotification(notification.id);
    const delayMs = timestamp - Date.now();
    if (delayMs > MAX_TIMEOUT_MS) return;
    const timer = setTimeout(() => showNotification(notification), delayMs);
    timers.set(notification.id, timer);
  },

  cancel: cancelNotification,
  cancelAll: () => [...timers.keys()].forEach(cancelNotification),

  watchForeground(onNotification) {
    listeners.add(onNotification);
    return () => listeners.delete(onNotification);
  },

  watchPresses: () => noop,
};
