import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { waitForIdle } from '@/test/phone/support/device';
import { localNotifications } from './localNotifications';

const NOTIFICATION = { id: 'rest', title: 'Title', body: 'Body' };

test('a cancellation does not overtake the scheduling that precedes it', async () => {
  const calls = [];
  Notifications.scheduleNotificationAsync.mockImplementation(() => calls.push('schedule'));
  Notifications.cancelScheduledNotificationAsync.mockImplementation(() => calls.push('cancel'));

  localNotifications.schedule(NOTIFICATION, Date.now() + 1000);
  localNotifications.cancel(NOTIFICATION.id);
  await waitForIdle();

  expect(calls).toEqual(['schedule', 'cancel']);
});

test('nothing is scheduled without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  localNotifications.show(NOTIFICATION);
  await waitForIdle();

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  { canAskAgain: true, promptCount: 1 },
  { canAskAgain: false, promptCount: 0 },
])(
  'canAskAgain $canAskAgain leads to $promptCount prompts',
  async ({ canAskAgain, promptCount }) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });

    localNotifications.requestPermission();
    await waitForIdle();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
  }
);

if (Platform.OS === 'android') {
  test('a notification has its channel even if the permission was never requested', async () => {
    localNotifications.show(NOTIFICATION);
    await waitForIdle();

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      trigger.channelId,
      expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH })
    );
  });
}
