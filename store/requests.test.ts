import AsyncStorage from '@react-native-async-storage/async-storage';
import { callFunction } from '@/api/core/callable';
import { Refusal } from '@/domain/core/refusal';
import { MINUTE_MS } from '@/domain/core/time';
import { loadAccountStores } from './createAccountStore';
import { callFunctionOnce } from './requests';

jest.useFakeTimers();
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-crypto', () => jest.requireActual('@/test/phone/support/crypto'));
jest.mock('@/api/core/callable', () => ({ callFunction: jest.fn() }));
jest.mock('@/utility/crashReports', () => ({}));

const SELL_PLAN = { name: 'sellPlan' };
const SALE = { clientId: 'client', method: 'cash' };

async function failSale(code) {
  callFunction.mockRejectedValueOnce(new Refusal(code));
  await expect(callFunctionOnce(SELL_PLAN, SALE)).rejects.toMatchObject({ code });
}

function countRequestIds() {
  return new Set(callFunction.mock.calls.map(([, input]) => input.requestId)).size;
}

beforeEach(async () => {
  callFunction.mockReset();
  await AsyncStorage.clear();
  await loadAccountStores('ana');
});

test('a double tap sends one ID', async () => {
  await Promise.all([callFunctionOnce(SELL_PLAN, SALE), callFunctionOnce(SELL_PLAN, SALE)]);

  expect(countRequestIds()).toBe(1);
});

describe('after a lost reply', () => {
  beforeEach(() => failSale('timeout'));

  test.each([
    ['a restart', () => loadAccountStores('ana')],
    ['a retry that was refused', () => failSale('rate_limited')],
    ['29 minutes', () => jest.advanceTimersByTime(29 * MINUTE_MS)],
  ])('the same request keeps its ID after %s', async (_, runStep) => {
    await runStep();

    await callFunctionOnce(SELL_PLAN, SALE);

    expect(countRequestIds()).toBe(1);
  });

  test.each([
    ['a retry that succeeded', () => callFunctionOnce(SELL_PLAN, SALE)],
    ['a change of account', () => loadAccountStores('luis')],
    ['30 minutes', () => jest.advanceTimersByTime(30 * MINUTE_MS)],
  ])('the same request gets a new ID after %s', async (_, runStep) => {
    await runStep();

    await callFunctionOnce(SELL_PLAN, SALE);

    expect(countRequestIds()).toBe(2);
  });

  test.each([
    ['input', SELL_PLAN, { ...SALE, clientId: 'other-client' }],
    ['function', { name: 'otherFunction' }, SALE],
  ])('a request with another %s gets a new ID', async (_, contract, input) => {
    await callFunctionOnce(contract, input);

    expect(countRequestIds()).toBe(2);
  });
});
