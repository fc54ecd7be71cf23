import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { localNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('a cancellation does not overtake the scheduling that precedes it', async () => {
  const calls = [];
  Notifications.scheduleNotificationAsync.mockImplementation(() => calls.push('schedule'));
  Notifications.cancelScheduledNotificationAsync.mockImplementation(() => calls.push('cancel'));

  localNotifications.schedule({ id: 'rest', title: 'Title', body: 'Body' }, Date.now() + 1000);
  localNotifications.cancel('rest');

  await waitFor(() => expect(calls).toEqual(['schedule', 'cancel']));
});

test('the press that launched the app reports its path', () => {
  const request = { identifier: 'notice', content: { data: { path: '/inbox' } } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const onPress = jest.fn();

  localNotifications.watchPresses(onPress);

  expect(onPress).toHaveBeenCalledWith('/inbox');
});
