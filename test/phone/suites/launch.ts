import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { onAuthStateChanged } from '../support/firebase/auth';
import { setAppState, waitForIdle } from '../support/device';
import { writeDocument } from '../support/firebase/firestore';
import { enterBusinessWorkspace, launchApp, restartApp } from '../support/launchApp';

function stallNextSignIn() {
  onAuthStateChanged.mockImplementationOnce(() => () => {});
}

describe('launch', () => {
  test('the splash screen stays while the sign-in is being restored', async () => {
    stallNextSignIn();

    await launchApp('/');

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('the splash screen hides with the first screen', async () => {
    await launchApp('/', { user: null });
    await screen.findByText('Get started');

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('the last account opens after 2 s when Firebase cannot reach the server', async () => {
    await launchApp('/goals');
    await screen.findAllByText('66.5 kg');

    stallNextSignIn();
    await restartApp();
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(await screen.findAllByText('66.5 kg')).not.toEqual([]);
  });

  test("body text has the app's typeface", async () => {
    await launchApp('/', { user: null });

    expect(await screen.findByText(/^Plan your routines/)).toHaveStyle({
      fontFamily: 'PlusJakartaSans_400Regular',
    });
  });
});

describe('returning to the foreground', () => {
  test('refetches stale data', async () => {
    await launchApp('/business/clients', { prepareDevice: enterBusinessWorkspace });
    await screen.findByText('Carla Client');

    setAppState('background');
    writeDocument({ name: 'clients', id: 'client' }, { name: 'Carla Renamed' });
    jest.setSystemTime(Date.now() + 60_000);
    setAppState('active');

    expect(await screen.findByText('Carla Renamed')).toBeVisible();
  });

  test('reads the network state again', async () => {
    await launchApp('/', { user: null });

    setAppState('active');
    await waitForIdle();

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
