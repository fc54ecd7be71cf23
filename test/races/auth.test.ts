import { range } from 'es-toolkit/math';
import { signInCodeCollection } from '@/functions/auth/signInCodes';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { getIncorrectCode, requestCode, verifyCode } from '@/test/support/signInCodes';

const EMAIL = 'ana@example.com';

const backend = setUpBackend();

test('simultaneous incorrect codes share the limit of five attempts', async () => {
  const code = await requestCode(backend, EMAIL);
  const submitCode = (offset) => verifyCode(backend, EMAIL, getIncorrectCode(code, offset));
  for (const offset of range(1, 4)) await expectRefusal(submitCode(offset), 'code_incorrect');

  const outcomes = await Promise.allSettled(range(4, 8).map(submitCode));

  expect(outcomes.filter(({ reason }) => reason.code === 'code_incorrect')).toHaveLength(1);
  expect(await backend.listDocuments(signInCodeCollection)).toMatchObject([
    { failedAttemptCount: 5 },
  ]);
});

test('a code submitted by three devices at once signs in one', async () => {
  const code = await requestCode(backend, EMAIL);

  const outcomes = await Promise.allSettled(range(3).map(() => verifyCode(backend, EMAIL, code)));

  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});
