import { set } from 'es-toolkit/compat';
import { cloneDeep } from 'es-toolkit/object';
import { getScenario } from '@/dev/fixtures/scenarios';
import { createScenarioClub } from '@/dev/fixtures/scenarios/scenario';
import { localDateSchema } from '@/domain/core/fields';
import { callables } from '@/functions/registry';
import { setUpBackend } from '@/test/support/setUpBackend';
import { BRANCH_INPUTS, createForeignIds, getExpectedOutcome, UNSCOPED_FIELDS } from './foreignIds';
import { listIdPaths, listUnboundedPaths } from './inputFields';
import { sendRequest } from './sendRequest';

/** Valid Base64, and longer than the largest image. */
const OVERSIZED_SUFFIX = 'A'.repeat(400_000);
const OVERSIZED_ITEM_COUNT = 1001;
/** Half of an emoji, which has no UTF-8 encoding. */
const LONE_SURROGATE = '\ud83c';

const backend = setUpBackend({ resetHook: beforeAll });
let sharedClub, getForeignId;

beforeAll(async () => {
  sharedClub = await createScenarioClub(backend);
  getForeignId = await createForeignIds(backend);
});

/** Lists the nested values of `container` as `[path, value]`. An array gives only its first item. */
function listValues(container, pathPrefix = '') {
  if (container === null || typeof container !== 'object') return [];
  const entries = Object.entries(Array.isArray(container) ? container.slice(0, 1) : container);
  return entries.flatMap(([key, value]) => [
    [pathPrefix + key, value],
    ...listValues(value, `${pathPrefix}${key}.`),
  ]);
}

function listMalformedValues(validValue) {
  const wrongType = [[]];
  if (localDateSchema.safeParse(validValue).success) {
    return [wrongType, '2027-02-30', '0001-01-01', '9999-12-31'];
  }
  return typeof validValue === 'string' ? [wrongType, validValue + LONE_SURROGATE] : [wrongType];
}

function listOversizedValues(validValue) {
  if (validValue === null) return [OVERSIZED_SUFFIX];
  if (typeof validValue === 'string') return [validValue + OVERSIZED_SUFFIX];
  if (typeof validValue === 'number') return [Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER];
  if (Array.isArray(validValue)) return [Array(OVERSIZED_ITEM_COUNT).fill(validValue[0] ?? 'id')];
  return [];
}

describe.each(callables.map(({ contract }) => [contract.name, contract]))(
  '%s',
  (name, contract) => {
    let caller, validInput;

    // No call below may change anything, so they all share one request.
    beforeAll(async () => {
      const request = await getScenario(name).prepareRequest(backend, sharedClub);
      caller = request.caller;
      validInput = contract.input.parse(request.input);
    });

    function sendWithValue(path, value) {
      const input = set(cloneDeep({ ...validInput, ...BRANCH_INPUTS[path] }), path, value);
      return sendRequest(backend, contract, { caller, input });
    }

    async function expectOutcome(path, value, expectedOutcome) {
      const outcome = await sendWithValue(path, value);

      expect({ path, outcome }).toEqual({ path, outcome: expectedOutcome });
    }

    test('bounds every string and array', () => {
      expect(listUnboundedPaths(contract)).toEqual([]);
    });

    // An input without fields has nothing to get wrong.
    if (contract.input.safeParse({}).success) return;

    test.each([
      ['malformed', listMalformedValues],
      ['oversized', listOversizedValues],
    ])('refuses each field when it is %s', async (_, listInvalidValues) => {
      for (const [path, validValue] of listValues(validInput)) {
        for (const value of listInvalidValues(validValue)) {
          await expectOutcome(path, value, 'invalid_input');
        }
      }
    });

    test('refuses a request without its fields', async () => {
      expect(await sendRequest(backend, contract, { caller, input: {} })).toBe('invalid_input');
    });

    for (const path of listIdPaths(contract)) {
      if (UNSCOPED_FIELDS.includes(`${name} ${path}`)) continue;

      test(`refuses another club's or user's ${path}`, () =>
        expectOutcome(path, getForeignId(name, path), getExpectedOutcome(name, path)));
    }
  }
);
