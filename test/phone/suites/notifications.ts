import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { HOUR_MS } from '@/domain/core/time';
import { booking } from '../fixtures/clients';
import { pressButton, waitForIdle } from '../support/device';
import { launchApp } from '../support/launchApp';
import * as Notifications from '../support/notifications';

const notification = Notifications.buildNotification('Yoga starts soon', '/bookings/booking');

describe('notifications', () => {
  test('a booking has a reminder one hour before it starts', async () => {
    await launchApp('/coach');
    await screen.findByText('Add one set of squats.');
    await waitForIdle();

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: booking.id,
      trigger: { date: booking.startsAt - HOUR_MS },
    });
  });

  test('the press that launches the app opens its link', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

    await launchApp('/coach');

    expect(await screen.findByLabelText('QR code for check-in')).toBeVisible();
  });

  test('reminders are cancelled when the sign-in has ended while the app was closed', async () => {
    await launchApp('/', { user: null });
    await screen.findByText('Get started');

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  });

  test('a press closes the sheet of the screen that it covers', async () => {
    await launchApp('/train');
    await pressButton(/^Options for/);
    const [onPress] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    act(() => onPress({ notification }));
    await screen.findByLabelText('QR code for check-in');

    expect(screen.queryByText('Duplicate', { includeHiddenElements: true })).toBeNull();
  });

  test('one that is due in the foreground is shown as a toast', async () => {
    await launchApp('/coach');
    await screen.findByText('Add one set of squats.');
    const [onReceive] = Notifications.addNotificationReceivedListener.mock.lastCall;

    act(() => onReceive(notification));

    expect(screen.getByText('Yoga starts soon')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('Android 14 is offered the setting for exact alarms', async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
      await launchApp('/settings/notifications');

      await pressButton('Allow');

      expect(Linking.sendIntent).toHaveBeenCalledWith(
        'android.settings.REQUEST_SCHEDULE_EXACT_ALARM'
      );
    });
  }
});
