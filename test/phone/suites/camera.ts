import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { booking } from '../fixtures/clients';
import { pressButton, setAppState, waitForIdle } from '../support/device';
import { callableOutputs } from '../support/firebase/functions';
import { enterBusinessWorkspace, launchApp } from '../support/launchApp';

const requestPermission = jest.fn();

async function openScanner(permission) {
  useCameraPermissions.mockReturnValue([permission, requestPermission]);
  await launchApp('/business/check-in', { prepareDevice: enterBusinessWorkspace });
  await screen.findByLabelText('Search arrivals by name');
}

describe('the camera', () => {
  test('is requested when the user allows it', async () => {
    await openScanner({ status: 'undetermined' });

    await pressButton('Allow camera');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('links to the system settings once it is denied permanently', async () => {
    await openScanner({ status: 'denied', canAskAgain: false });

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('checks in a scanned code', async () => {
    callableOutputs.set('checkIn', { verdict: 'checked_in', booking });
    await openScanner({ granted: true });

    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: booking.qrToken });

    expect(await screen.findByText('Checked in')).toBeVisible();
  });

  test('is released in the background', async () => {
    await openScanner({ granted: true });

    setAppState('background');
    await waitForIdle();

    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  });
});
