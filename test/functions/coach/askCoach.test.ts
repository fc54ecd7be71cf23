import { sortBy } from 'es-toolkit/array';
import { createAccount } from '@/dev/fixtures/auth';
import { askQuestion, setUsedMessageCount } from '@/dev/fixtures/coach';
import { coachMessageCollection } from '@/domain/coach/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpModelServer } from '@/test/support/setUpModelServer';

const ANSWERED_THREAD = [
  { role: 'user', status: 'sent' },
  { role: 'coach', text: 'Keep going.' },
];
const FAILED_THREAD = [{ role: 'user', status: 'failed' }];

const backend = setUpBackend();
const modelServer = setUpModelServer();
let account;

beforeEach(async () => {
  backend.coachModel = modelServer.createClient();
  account = await createAccount(backend);
});

async function listThread() {
  return sortBy(await backend.listDocuments(coachMessageCollection), ['createdAt']);
}

async function getLastMessage() {
  return (await listThread()).at(-1);
}

function askFailingModel(messageId) {
  const coachModel = { completeChat: () => Promise.reject(new Error('Model unavailable')) };
  return askQuestion({ ...backend, coachModel }, account, { messageId });
}

describe('replies', () => {
  test('a reply carries the note that it is not medical advice', async () => {
    await askQuestion(backend, account);

    expect((await getLastMessage()).medicalNote).toContain('not medical advice');
  });

  test('a question is pending while the model works', async () => {
    let threadDuringCall;
    modelServer.sendResponse = async (response) => {
      threadDuringCall = await listThread();
      response.end();
    };

    await askQuestion(backend, account);

    expect(threadDuringCall).toMatchObject([{ status: 'pending' }]);
  });

  test.each([
    ['en', 'My knee hurts', 'doctor or physiotherapist'],
    ['es', 'Me duele la rodilla', 'médico o un fisioterapeuta'],
  ])(
    'an injury question in %s gets a referral without the model',
    async (locale, text, expected) => {
      await askQuestion(backend, await createAccount(backend, { locale }), { text });

      expect((await getLastMessage()).text).toContain(expected);
      expect(modelServer.requests).toEqual([]);
    }
  );

  test('a question that only the model recognizes as medical gets the referral', async () => {
    modelServer.output = 'MEDICAL_REFERRAL';

    await askQuestion(backend, account, { text: 'Something popped in my calf' });

    expect((await getLastMessage()).text).toContain('doctor or physiotherapist');
  });

  test('without a model the coach is unavailable', async () => {
    backend.coachModel = null;

    await expectRefusal(askQuestion(backend, account), 'coach_unavailable');
  });
});

describe('failures and retries', () => {
  test('a timeout marks the question failed', async () => {
    backend.coachModel = modelServer.createClient({ timeoutMs: 100 });
    modelServer.sendResponse = () => {};

    await askQuestion(backend, account);

    expect(await listThread()).toMatchObject(FAILED_THREAD);
  });

  test.each([
    ['a server error', (response) => response.sendStatus(500)],
    ['a response without choices', (response) => response.json({ choices: [] })],
    ['a blank reply', (response) => response.json({ choices: [{ message: { content: ' ' } }] })],
  ])('%s marks the question failed', async (_, sendResponse) => {
    modelServer.sendResponse = sendResponse;

    await askQuestion(backend, account);

    expect(await listThread()).toMatchObject(FAILED_THREAD);
  });

  test('a retry is answered without spending another message', async () => {
    await setUsedMessageCount(backend, account, 29);
    await askFailingModel('question');

    await askQuestion(backend, account, { messageId: 'question' });

    expect(await listThread()).toMatchObject(ANSWERED_THREAD);
  });

  test('retries are limited to ten an hour', async () => {
    for (let attempt = 0; attempt <= 10; attempt += 1) await askFailingModel('question');

    await expectRefusal(askFailingModel('question'), 'rate_limited');
  });

  test('a question that a stopped server left pending can be retried', async () => {
    await askFailingModel('question');
    await backend.db.doc('coachMessages/question').update({ status: 'pending' });
    backend.clock.advanceBy(3 * MINUTE_MS);

    await askQuestion(backend, account, { messageId: 'question' });

    expect(await listThread()).toMatchObject(ANSWERED_THREAD);
  });

  test('repeating an answered question does not call the model again', async () => {
    await askQuestion(backend, account, { messageId: 'question' });
    await askQuestion(backend, account, { messageId: 'question' });

    expect(modelServer.requests).toHaveLength(1);
  });

  test("another user's question cannot be retried", async () => {
    await askFailingModel('question');
    const otherAccount = await createAccount(backend);

    await expectRefusal(askQuestion(backend, otherAccount, { messageId: 'question' }), 'not_found');
  });
});

describe('the daily limit', () => {
  test('the thirty-first message of a day is refused', async () => {
    for (let count = 0; count < 30; count += 1) await askQuestion(backend, account);

    await expectRefusal(askQuestion(backend, account), 'coach_limit_reached');
  });

  test("the count resets at the user's midnight", async () => {
    await setUsedMessageCount(backend, account, 30);
    backend.clock.setTime('2027-03-02T00:00:00+01:00');

    await askQuestion(backend, account);

    expect(await listThread()).toMatchObject(ANSWERED_THREAD);
  });

  test('a time zone that is still on the previous day does not reset the count', async () => {
    await setUsedMessageCount(backend, account, 30);

    const request = askQuestion(backend, account, { timeZone: 'Pacific/Honolulu' });

    await expectRefusal(request, 'coach_limit_reached');
  });
});
