import { readFileSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteDeviceData } from '@/store/deviceData';
import { USER_ID } from '../fixtures/account';
import { pressButton } from '../support/device';
import { launchApp } from '../support/launchApp';

async function pickHevyExport() {
  const cachedCopy = new File(Paths.cache, 'hevy.csv');
  cachedCopy.create({ overwrite: true });
  cachedCopy.write(readFileSync(require.resolve('@/test/fixtures/hevy-pounds.csv'), 'utf8'));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'hevy.csv', uri: cachedCopy.uri }] });

  await launchApp('/import');
  await pressButton('Choose a file');
  return cachedCopy;
}

describe('files', () => {
  test('a picked file is previewed', async () => {
    await pickHevyExport();

    expect(await screen.findByText(/^Arms/)).toBeVisible();
  });

  test("the picker's copy of a file is deleted", async () => {
    const cachedCopy = await pickHevyExport();
    await screen.findByText('hevy.csv');

    expect(cachedCopy.exists).toBe(false);
  });

  test('an export is shared as a CSV file', async () => {
    await launchApp('/import');

    await pressButton('Export history');

    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect(mimeType).toBe('text/csv');
    expect(await new File(uri).text()).toContain('Heavy squats');
  });

  test('an export is deleted with the data of its account', async () => {
    await launchApp('/import');
    await pressButton('Export history');

    await act(() => deleteDeviceData(USER_ID));

    const [uri] = shareAsync.mock.lastCall;
    expect(new File(uri).exists).toBe(false);
  });
});
