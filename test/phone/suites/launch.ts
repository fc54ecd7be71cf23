import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';
import * as SplashScreen from 'expo-splash-screen';
import { auth, onAuthStateChanged } from '../support/firebase/auth';
import { pressButton, setAppState, waitForIdle } from '../support/device';
import { writeDocument } from '../support/firebase/firestore';
import { callableOutputs } from '../support/firebase/functions';
import { enterBusinessWorkspace, launchApp, restartApp } from '../support/launchApp';

const HOME_BUTTON_LABEL = /Account and workspaces/;

function stallNextSignIn() {
  onAuthStateChanged.mockImplementationOnce(() => () => {});
}

async function changeUser(user) {
  const [, onChange] = onAuthStateChanged.mock.lastCall;
  act(() => onChange(user));
  await waitForIdle();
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

  test('the tab below a linked screen is not mounted', async () => {
    await launchApp('/goals');
    await screen.findAllByText('66.5 kg');

    expect(screen.queryByLabelText(HOME_BUTTON_LABEL, { includeHiddenElements: true })).toBeNull();
  });

  test('going back from a linked screen shows the tab below it', async () => {
    await launchApp('/goals');

    await pressButton('Back');

    expect(await screen.findByLabelText(HOME_BUTTON_LABEL)).toBeVisible();
  });

  test("body text has the app's typeface", async () => {
    await launchApp('/', { user: null });

    expect(await screen.findByText(/^Plan your routines/)).toHaveStyle({
      fontFamily: 'PlusJakartaSans_400Regular',
    });
  });
});

describe('the end of a sign-in', () => {
  beforeEach(() => {
    callableOutputs.set('listDeletedAccounts', { userIds: [] });
  });

  test('dismisses an unanswered confirmation', async () => {
    await launchApp('/settings');
    await pressButton('Sign out');

    await changeUser(null);
    await changeUser(auth.currentUser);

    await screen.findByText('Delete account');
    expect(screen.queryByText('Sign out?')).toBeNull();
  });

  test('cancels the scheduled notifications', async () => {
    await launchApp('/settings');

    await changeUser(null);

    expect(cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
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
