import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/device';
import { expectValidNativeTree } from '../support/expectValidNativeTree';
import { callableOutputs } from '../support/firebase/functions';
import { launchApp } from '../support/launchApp';

describe('screens before the first tab', () => {
  test('Welcome shows its slides', async () => {
    await launchApp('/', { user: null });

    expect(await screen.findByText('Make every set count')).toBeVisible();
    expectValidNativeTree();
  });

  test('Email opens the email keyboard', async () => {
    await launchApp('/', { user: null });

    await pressButton('Sign in');

    expect(screen.getByLabelText('Email')).toHaveProp('inputMode', 'email');
    expectValidNativeTree();
  });

  test('Code accepts autofill', async () => {
    callableOutputs.set('requestSignInCode', null);
    await launchApp('/', { user: null });
    await pressButton('Sign in');

    fireEvent.changeText(screen.getByLabelText('Email'), 'new@example.com');
    await pressButton('Send code');

    expect(await screen.findByLabelText('6-digit code')).toHaveProp(
      'autoComplete',
      'one-time-code'
    );
    expectValidNativeTree();
  });

  test("ProfileSetup preselects the units of the device's region, which is the US", async () => {
    await launchApp('/', { documents: { users: [] } });

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Imperial/);
    expectValidNativeTree();
  });

  test('ProfileSetup opens Home even if the running listener misses the new profile', async () => {
    await launchApp('/', { documents: { users: [] } });
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'Nora');

    await pressButton('Continue');

    expect(await screen.findByText('Hi, Nora')).toBeVisible();
  });

  test('StartupError names the missing setting', async () => {
    await launchApp('/', {
      createServices() {
        throw new Error('API_KEY is not set');
      },
    });

    expect(screen.getByText('API_KEY is not set')).toBeVisible();
    expectValidNativeTree();
  });
});
