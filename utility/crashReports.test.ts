import { setImmediate as flushPromises } from 'node:timers/promises';

jest.mock('@/config/settings', () => ({ SENTRY_DSN: 'https://key@sentry.example/1' }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

let sentry;
let reportError;

beforeEach(async () => {
  globalThis.__DEV__ = false;
  jest.resetModules();
  sentry = await import('@sentry/react-native');
  ({ reportError } = await import('./crashReports'));
});

test('a failure is reported with the name of its operation', async () => {
  const error = new Error('Failure');

  reportError(error, 'bookSession');
  await flushPromises();

  expect(sentry.captureException).toHaveBeenCalledWith(error, {
    tags: { operationName: 'bookSession' },
  });
});

test('every event is scrubbed before it is sent', async () => {
  reportError(new Error('Failure'), 'bookSession');
  await flushPromises();

  const [{ beforeSend }] = sentry.init.mock.lastCall;
  expect(beforeSend({ user: { email: 'ana@example.com' } }, {})).not.toHaveProperty('user');
});

test('an SDK that fails to start is started again by the next report', async () => {
  sentry.init.mockImplementationOnce(() => {
    throw new Error('SDK unavailable');
  });
  reportError(new Error('First'), 'bookSession');
  await flushPromises();

  reportError(new Error('Second'), 'bookSession');
  await flushPromises();

  expect(sentry.captureException).toHaveBeenCalledTimes(1);
});
