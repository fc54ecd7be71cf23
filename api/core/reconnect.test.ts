import { disableNetwork } from 'firebase/firestore';
import { reconnectFirestore } from './reconnect';

jest.useFakeTimers();
jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));
jest.mock('@/utility/connectivity', () => ({}));
jest.mock('@/utility/crashReports', () => ({}));
jest.mock('./services', () => ({ getServices: () => ({ firebase: {} }) }));

beforeEach(() => disableNetwork.mockClear());

test.each([
  { delayMs: 500, expectedCount: 1 },
  { delayMs: 2000, expectedCount: 2 },
])('two retries $delayMs ms apart reconnect $expectedCount times', ({ delayMs, expectedCount }) => {
  reconnectFirestore();
  jest.advanceTimersByTime(delayMs);
  reconnectFirestore();
  jest.runAllTimers();

  expect(disableNetwork).toHaveBeenCalledTimes(expectedCount);
});
