import { pickBy } from 'es-toolkit/object';
import { getScenario } from '@/dev/fixtures/scenarios';
import { createId } from '@/functions/core/documents';
import { callables } from '@/functions/registry';
import { createCallers, SIGNED_IN_KINDS } from '@/test/support/createCallers';
import { setUpBackend } from '@/test/support/setUpBackend';
import { CALLABLE_POLICY } from './policy';
import { sendRequest } from './sendRequest';

/** These change the club or a role, so each request gets a new club with the given overrides. */
const DEDICATED_CLUBS = {
  answerInvitation: {},
  answerOwnershipOffer: {},
  closeBusiness: {},
  connectPayouts: { payoutsEnabled: false },
  deleteAccount: {},
  leaveBusiness: {},
};

/** Several callers can send the same request to these, which saves preparing it again. */
const REUSABLE_REQUESTS = [
  'addComment',
  'createBusiness',
  'createGroup',
  'createPost',
  'createStory',
  'deleteAccount',
  'joinGroup',
  'joinWaitlist',
  'refreshStaffName',
  'setAvatar',
  'setLike',
  'verifySignInCode',
];

/** The scenario pays with a credit, which only its own caller has. */
const INPUT_OVERRIDES = { bookSession: { payWith: 'card' } };

const backend = setUpBackend({ resetHook: beforeAll });
let sharedFixture;

beforeAll(async () => {
  sharedFixture = await createCallers(backend);
});

function expandRow({ others, ...namedOutcomes }) {
  const defaultOutcomes = Object.fromEntries(SIGNED_IN_KINDS.map((kind) => [kind, others]));
  return { signedOut: 'unauthenticated', ...defaultOutcomes, ...namedOutcomes };
}

/** Prepares one valid request, and returns a function that sends it as a kind of caller. */
async function prepareRequest(name) {
  const { callers, club } =
    name in DEDICATED_CLUBS
      ? await createCallers(backend, { idSuffix: createId(), ...DEDICATED_CLUBS[name] })
      : sharedFixture;
  const scenario = getScenario(name);
  const request = await scenario.prepareRequest(backend, club);
  const input = { ...request.input, ...INPUT_OVERRIDES[name] };

  return function sendAs(kind) {
    const caller = kind === 'holder' ? request.caller : callers[kind];
    return sendRequest(backend, scenario.contract, { caller, input });
  };
}

test('the policy has a row for every callable', () => {
  const callableNames = callables.map(({ contract }) => contract.name);

  expect(Object.keys(CALLABLE_POLICY).sort()).toEqual(callableNames.sort());
});

test.each(Object.entries(CALLABLE_POLICY))('%s follows the policy', async (name, row) => {
  const expectedOutcomes = expandRow(row);
  const allowedKinds = Object.keys(pickBy(expectedOutcomes, (outcome) => outcome === 'allowed'));
  const refusedKinds = Object.keys(pickBy(expectedOutcomes, (outcome) => outcome !== 'allowed'));

  // Only an allowed call uses up a request, so the refused callers go first and share one.
  const outcomes = {};
  let sendAs = null;
  for (const kind of [...refusedKinds, ...allowedKinds]) {
    sendAs ??= await prepareRequest(name);
    outcomes[kind] = await sendAs(kind);
    if (outcomes[kind] === 'allowed' && !REUSABLE_REQUESTS.includes(name)) sendAs = null;
  }

  expect(outcomes).toEqual(expectedOutcomes);
});
