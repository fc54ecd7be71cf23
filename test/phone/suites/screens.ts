import { getPathFromState } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { linking } from '@/app/navigation/linking';
import { screens } from '@/app/navigation/screens';
import { tabs } from '@/app/navigation/tabs';
import { waitForIdle } from '../support/device';
import { expectValidNativeTree } from '../support/expectValidNativeTree';
import { enterBusinessWorkspace, launchApp } from '../support/launchApp';
import { SCREEN_CASES } from './screenCases';

const definitions = { ...tabs, ...screens };

function buildPath(name, params) {
  const route = name in tabs ? { name: 'Tabs', state: { routes: [{ name }] } } : { name, params };
  return getPathFromState({ routes: [route] }, linking.config);
}

function findContent({ text, label, value }) {
  if (label) return screen.findAllByLabelText(label);
  return value ? screen.findAllByDisplayValue(value) : screen.findAllByText(text);
}

describe('screens', () => {
  const { config } = linking;

  // Rendering the first tab below each screen would triple the duration of this suite.
  beforeAll(() => {
    linking.config = { screens: config.screens };
    useCameraPermissions.mockReturnValue([{ granted: true }]);
  });

  afterAll(() => {
    linking.config = config;
  });

  test('every tab and screen has a case', () => {
    expect(Object.keys(SCREEN_CASES).sort()).toEqual(Object.keys(definitions).sort());
  });

  test.each(Object.entries(SCREEN_CASES))('%s shows its content', async (name, screenCase) => {
    await launchApp(buildPath(name, screenCase.params), {
      prepareDevice() {
        if (definitions[name].minimumRole) enterBusinessWorkspace();
        screenCase.prepare?.();
      },
    });

    const [content] = await findContent(screenCase);

    expect(content).toBeVisible();
    await waitForIdle();
    expectValidNativeTree();
  });
});

describe('a link to a missing ID', () => {
  test.each(['/history', '/clubs', '/progress', '/community/photos'])(
    'under %s offers to go back',
    async (parentPath) => {
      await launchApp(`${parentPath}/missing`);

      expect(await screen.findByRole('button', { name: 'Go back' })).toBeVisible();
    }
  );
});
