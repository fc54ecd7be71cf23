import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { createAccount } from '@/dev/fixtures/auth';
import { askQuestion } from '@/dev/fixtures/coach';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const MESSAGE_PATH = 'coachMessages/question';

const backend = setUpBackend();
const connectAs = setUpRules();
let account;

beforeEach(async () => {
  account = await createAccount(backend);
  await askQuestion(backend, account, { messageId: 'question' });
});

test('a user reads their own message', () =>
  assertSucceeds(getDoc(doc(connectAs(account), MESSAGE_PATH))));

test("a user cannot read another's message", async () => {
  const otherAccount = await createAccount(backend);

  await assertFails(getDoc(doc(connectAs(otherAccount), MESSAGE_PATH)));
});

test('a device cannot write a reply', () =>
  assertFails(updateDoc(doc(connectAs(account), MESSAGE_PATH), { role: 'coach' })));

test('a device cannot reset its quota', () =>
  assertFails(
    updateDoc(doc(connectAs(account), 'coachQuotas', account.userId), { messageCount: 0 })
  ));
