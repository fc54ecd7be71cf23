import { range } from 'es-toolkit/math';
import { createAccount } from '@/dev/fixtures/auth';
import { invokeCallable } from '@/dev/invokeCallable';
import { requestSignInCodeContract } from '@/domain/auth/contracts';
import { MINUTE_MS } from '@/domain/core/time';
import { purgeExpiredSignInCodes, signInCodeCollection } from '@/functions/auth/signInCodes';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { getIncorrectCode, requestCode, verifyCode } from '@/test/support/signInCodes';

const EMAIL = 'ana@example.com';
const TOKEN_REPLY = { customToken: expect.any(String) };

const backend = setUpBackend();

function requestWithoutMail(email, ipAddress = '192.0.2.1') {
  const ports = { ...backend, mailer: { sendMail: async () => {} } };
  return invokeCallable(ports, null, requestSignInCodeContract, { email, locale: 'en' }, ipAddress);
}

async function submitIncorrectCodes(code, count) {
  for (const offset of range(1, count + 1)) {
    await expect(verifyCode(backend, EMAIL, getIncorrectCode(code, offset))).rejects.toThrow();
  }
}

describe('requesting a code', () => {
  test("the mail is in the user's language", async () => {
    const code = await requestCode(backend, EMAIL, 'es');

    expect(backend.mails).toMatchObject([
      { to: EMAIL, subject: `${code} es tu código de Rallyset` },
    ]);
  });

  test('neither the code nor the address is stored', async () => {
    const code = await requestCode(backend, EMAIL);

    const collections = await backend.db.listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    const documents = snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
    expect(documents).toContainEqual(expect.objectContaining({ codeHash: expect.any(String) }));
    expect(JSON.stringify(documents)).not.toMatch(new RegExp(`\\b${code}\\b|${EMAIL}`));
  });

  test('the reply is the same with and without an account', async () => {
    const account = await createAccount(backend);

    expect(await requestWithoutMail(account.email)).toEqual(await requestWithoutMail(EMAIL));
  });

  test('a rejected mail is reported to the caller', async () => {
    backend.isMailFailing = true;

    await expectRefusal(requestCode(backend, EMAIL), 'code_not_sent');
  });

  test('an address gets five codes in 15 minutes, from any callers', async () => {
    for (const index of range(5)) await requestWithoutMail(EMAIL, `192.0.2.${index}`);

    await expectRefusal(requestWithoutMail(' ANA@example.com', '192.0.2.9'), 'rate_limited');
  });

  test('an address gets twenty codes a day', async () => {
    for (const index of range(20)) {
      await requestWithoutMail(EMAIL, `192.0.2.${index}`);
      backend.clock.advanceBy(15 * MINUTE_MS);
    }

    await expectRefusal(requestWithoutMail(EMAIL), 'rate_limited');
  });

  test('a caller gets sixty codes an hour, from any address in its IPv6 prefix', async () => {
    for (const index of range(60)) {
      await requestWithoutMail(`user${index}@example.com`, `2001:db8:1:2::${index}`);
    }

    await expectRefusal(requestWithoutMail(EMAIL, '2001:db8:1:2:a:b:c:d'), 'rate_limited');
    await expect(requestWithoutMail(EMAIL, '2001:db8:1:3::1')).resolves.toBeNull();
  });
});

describe('verifying a code', () => {
  test('letter case and spaces in the address make no difference', async () => {
    const code = await requestCode(backend, '  Ana@Example.COM ');

    await expect(verifyCode(backend, 'ANA@example.com ', code)).resolves.toEqual(TOKEN_REPLY);
  });

  test('a code works once', async () => {
    const code = await requestCode(backend, EMAIL);
    await verifyCode(backend, EMAIL, code);

    await expectRefusal(verifyCode(backend, EMAIL, code), 'code_expired');
  });

  test('the request that used a code can be repeated after a lost reply', async () => {
    const code = await requestCode(backend, EMAIL);
    await verifyCode(backend, EMAIL, code, { requestId: 'first' });

    const reply = await verifyCode(backend, EMAIL, code, { requestId: 'first' });

    expect(reply).toEqual(TOKEN_REPLY);
  });

  test('a code works until just before ten minutes have passed', async () => {
    const code = await requestCode(backend, EMAIL);
    backend.clock.advanceBy(10 * MINUTE_MS - 1);

    await expect(verifyCode(backend, EMAIL, code)).resolves.toEqual(TOKEN_REPLY);
  });

  test('a code expires after ten minutes', async () => {
    const code = await requestCode(backend, EMAIL);
    backend.clock.advanceBy(10 * MINUTE_MS);

    await expectRefusal(verifyCode(backend, EMAIL, code), 'code_expired');
  });

  test('the fifth attempt can succeed', async () => {
    const code = await requestCode(backend, EMAIL);
    await submitIncorrectCodes(code, 4);

    await expect(verifyCode(backend, EMAIL, code)).resolves.toEqual(TOKEN_REPLY);
  });

  test('the correct code is refused after five incorrect ones', async () => {
    const code = await requestCode(backend, EMAIL);
    await submitIncorrectCodes(code, 5);

    await expectRefusal(verifyCode(backend, EMAIL, code), 'code_attempts_exhausted');
  });

  test('a code does not work for another address', async () => {
    const code = await requestCode(backend, EMAIL);

    await expectRefusal(verifyCode(backend, 'other@example.com', code), 'code_expired');
  });

  test('a disabled account gets no token', async () => {
    const { userId, email } = await createAccount(backend);
    await backend.auth.updateUser(userId, { disabled: true });
    const code = await requestCode(backend, email);

    await expectRefusal(verifyCode(backend, email, code), 'account_disabled');
  });
});

test('the purge job deletes only expired codes', async () => {
  await requestWithoutMail('early@example.com');
  backend.clock.advanceBy(10 * MINUTE_MS);
  await requestWithoutMail(EMAIL);

  await purgeExpiredSignInCodes.run(backend);

  expect(await backend.listDocuments(signInCodeCollection)).toMatchObject([
    { expiresAt: backend.clock.now() + 10 * MINUTE_MS },
  ]);
});
