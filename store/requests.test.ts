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
const END_PLAN = { name: 'endPlan' };
const SALE = { businessId: 'club', clientId: 'client', planId: 'plan', method: 'cash' };

async function failSale(code) {
  callFunction.mockRejectedValueOnce(new Refusal(code));
  await expect(callFunctionOnce(SELL_PLAN, SALE)).rejects.toMatchObject({ code });
}

function getRequestId(callIndex) {
  const [, input] = callFunction.mock.calls.at(callIndex);
  return input.requestId;
}

beforeEach(async () => {
  callFunction.mockReset();
  await AsyncStorage.clear();
  await loadAccountStores('ana');
});

test('a double tap sends one ID', async () => {
  await Promise.all([callFunctionOnce(SELL_PLAN, SALE), callFunctionOnce(SELL_PLAN, SALE)]);

  expect(getRequestId(-1)).toBe(getRequestId(0));
});

describe('after a lost reply', () => {
  beforeEach(() => failSale('timeout'));

  test.each([
    ['a restart', () => loadAccountStores('ana')],
    ['a retry that was refused', () => failSale('rate_limited')],
    [
      'a sale of that plan to another client',
      () => callFunctionOnce(SELL_PLAN, { ...SALE, clientId: 'other' }),
    ],
    ['29 minutes', () => jest.advanceTimersByTime(29 * MINUTE_MS)],
  ])('the same request keeps its ID after %s', async (_, runStep) => {
    await runStep();

    await callFunctionOnce(SELL_PLAN, SALE);

    expect(getRequestId(-1)).toBe(getRequestId(0));
  });

  test.each([
    ['a retry that succeeded', () => callFunctionOnce(SELL_PLAN, SALE)],
    ['another change to that client and plan', () => callFunctionOnce(END_PLAN, SALE)],
    ['a change of account', () => loadAccountStores('luis')],
    ['30 minutes', () => jest.advanceTimersByTime(30 * MINUTE_MS)],
  ])('the same request gets a new ID after %s', async (_, runStep) => {
    await runStep();

    await callFunctionOnce(SELL_PLAN, SALE);

    expect(getRequestId(-1)).not.toBe(getRequestId(0));
  });

  test.each([
    ['input', SELL_PLAN, { ...SALE, clientId: 'other-client' }],
    ['function', { name: 'otherFunction' }, SALE],
  ])('a request with another %s gets a new ID', async (_, contract, input) => {
    await callFunctionOnce(contract, input);

    expect(getRequestId(-1)).not.toBe(getRequestId(0));
  });
});
