import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { saveDraft } from '@/store/drafts';
import { pressButton, pressHardwareBack, waitForIdle } from '../support/device';
import { launchApp } from '../support/launchApp';

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('closes a sheet and not its screen', async () => {
      await launchApp('/history/log');
      await pressButton(/^Options for/);

      await pressHardwareBack();

      expect(screen.queryByText('Delete')).toBeNull();
      expect(screen.getByText('100 kg × 5')).toBeVisible();
    });

    test('asks before it discards edits', async () => {
      await launchApp('/foods/food');
      fireEvent.changeText(await screen.findByDisplayValue('Paella'), 'Fideuà');
      await waitForIdle();

      await pressHardwareBack();

      expect(screen.getByText('Discard your changes?')).toBeVisible();
    });

    test('returns to the previous step of the business wizard', async () => {
      await launchApp('/new-business', {
        prepareDevice: () => saveDraft('businessWizard/step', 1),
      });
      await screen.findByLabelText('City');

      await pressHardwareBack();

      expect(screen.getByText('Tell us about your club')).toBeVisible();
    });
  });
}
