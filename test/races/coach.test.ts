import { range } from 'es-toolkit/math';
import { createAccount } from '@/dev/fixtures/auth';
import { askQuestion, setUsedMessageCount } from '@/dev/fixtures/coach';
import { coachMessageCollection } from '@/domain/coach/schemas';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();

test("of four simultaneous questions, one gets the day's last message", async () => {
  const account = await createAccount(backend);
  await setUsedMessageCount(backend, account, 29);

  await Promise.allSettled(range(4).map(() => askQuestion(backend, account)));

  expect(await backend.listDocuments(coachMessageCollection, { role: 'user' })).toHaveLength(1);
});
