import { requireSettings } from './settings';

test('names every missing or empty setting', () => {
  expect(() => requireSettings({ HOST: undefined, PORT: '25', SENDER: '' })).toThrow(
    'Missing required settings: HOST, SENDER.'
  );
});
