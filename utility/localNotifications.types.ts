export interface LocalNotification {
  /** Scheduling the same ID again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The in-app link that a press opens, such as `/inbox`. */
  path?: string;
}

type Unsubscribe = () => void;

/** Operations apply in call order and never throw: a failure is only reported. */
export interface LocalNotifications {
  /** Prompts unless the user has already answered. Call it when the reason is evident. */
  requestPermission(): void;
  show(notification: LocalNotification): void;
  schedule(notification: LocalNotification, timestamp: number): void;
  cancel(id: string): void;
  /** Also removes delivered notifications. */
  cancelAll(): void;
  /** Reports those that fall due while the app is in the foreground, which shows them itself. */
  watchForeground(onNotification: (notification: LocalNotification) => void): Unsubscribe;
  watchPresses(onPress: (path: string) => void): Unsubscribe;
}
