// Replaces expo-notifications, which ships no mock.

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const addNotificationReceivedListener = jest.fn(() => ({ remove() {} }));
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();

export function buildNotification(title, path) {
  return { request: { identifier: 'notification', content: { title, data: { path } } } };
}
