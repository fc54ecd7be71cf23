import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { reportError } from './crashReports';
import type { LocalNotification, LocalNotifications } from './localNotifications.types';

const CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let operationQueue: Promise<unknown> = Promise.resolve();

/** Serializes native calls, so that a cancellation never overtakes the scheduling that it undoes. */
function enqueueOperation(operation: () => Promise<unknown>): void {
  operationQueue = operationQueue
    .then(operation)
    .catch((error: unknown) => reportError(error, 'update local notifications'));
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notices.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission(): Promise<void> {
  // Android shows its permission prompt only once a channel exists.
  await createChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

function submitNotification(
  { id, title, body, path }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput
): void {
  enqueueOperation(async () => {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return;
    // Android 12 and earlier grant the permission without `requestPermission`.
    await createChannel();
    const content = { title, body, sound: true, data: path ? { path } : {} };
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
  });
}

function parseNotification({ request }: Notifications.Notification): LocalNotification {
  const { title, body, data } = request.content;
  const path = typeof data?.path === 'string' ? data.path : undefined;
  return { id: request.identifier, title: title ?? '', body: body ?? '', path };
}

export const localNotifications: LocalNotifications = {
  requestPermission: () => enqueueOperation(requestPermission),

  show: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),

  schedule: (notification, timestamp) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: timestamp,
      channelId: CHANNEL_ID,
    }),

  cancel: (id) => enqueueOperation(() => Notifications.cancelScheduledNotificationAsync(id)),

  cancelAll() {
    enqueueOperation(Notifications.cancelAllScheduledNotificationsAsync);
    enqueueOperation(Notifications.dismissAllNotificationsAsync);
  },

  watchForeground(onNotification) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      onNotification(parseNotification(notification))
    );
    return () => subscription.remove();
  },

  watchPresses(onPress) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { path } = parseNotification(response.notification);
      if (path) onPress(path);
    }

    // The press that launched the app happened before any listener existed.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
