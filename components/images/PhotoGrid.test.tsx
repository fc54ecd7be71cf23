import { render, screen, userEvent } from '@testing-library/react-native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { launchImageLibraryAsync, useMediaLibraryPermissions } from 'expo-image-picker';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@/locales/i18n';
import { PhotoGrid } from './PhotoGrid';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  useMediaLibraryPermissions: jest.fn(),
}));

const DENIED = { status: 'denied', granted: false };
const UNDETERMINED = { status: 'undetermined', granted: false };

function renderPhotoGrid(permission, requestPermission = jest.fn()) {
  useMediaLibraryPermissions.mockReturnValue([permission, requestPermission, jest.fn()]);
  const queryClient = new QueryClient();
  render(
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <PhotoGrid label="Photos" value={[]} maxCount={4} onChange={jest.fn()} />
      </QueryClientProvider>
    </I18nextProvider>
  );
}

test('with photo permission denied, attaching is disabled and a hint is shown', () => {
  renderPhotoGrid(DENIED);

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
  expect(screen.getByText('Allow Rallyset to access your photos to add one.')).toBeOnTheScreen();
});

test('the library does not open when the user denies the permission request', async () => {
  const requestPermission = jest.fn().mockResolvedValue(DENIED);
  renderPhotoGrid(UNDETERMINED, requestPermission);

  await userEvent.press(screen.getByRole('button', { name: 'Add photo' }));

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});
