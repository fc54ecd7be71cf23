import { act, screen } from '@testing-library/react-native';
import { showToast } from '@/components/ui/Toast';
import { pressButton } from '../support/device';
import { launchApp } from '../support/launchApp';

test('opening a sheet hides the toast that would cover it', async () => {
  await launchApp('/settings');
  act(() => showToast('Routine saved'));
  expect(screen.getByText('Routine saved')).toBeOnTheScreen();

  await pressButton('Sign out');

  expect(screen.queryByText('Routine saved')).toBeNull();
});
