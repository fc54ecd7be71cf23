import { createAccount } from '@/dev/fixtures/auth';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { DAY_MS, HOUR_MS } from '@/domain/core/time';
import { preferencesCollection } from '@/domain/settings/schemas';
import { runUnitOfWork } from '@/functions/core/transaction';
import { retryQueuedMail } from '@/functions/mail/outbox';
import { DAILY_NOTICE_MAIL_LIMIT } from '@/functions/notices/noticeMail';
import { sendNotice } from '@/functions/notices/sendNotice';
import { setUpBackend, START_TIME } from '@/test/support/setUpBackend';

const backend = setUpBackend();

function sendUrgentNotice({ userId }) {
  const params = {
    sessionName: 'Yoga',
    businessName: 'Club',
    startsAt: START_TIME,
    timeZone: 'Europe/Madrid',
  };
  return runUnitOfWork(backend, async (work) =>
    sendNotice(work, { userId, type: 'session_cancelled', params, target: null, isUrgent: true })
  );
}

test("an urgent notice is mailed in the user's language and in club time", async () => {
  const account = await createAccount(backend, { locale: 'es' });

  await sendUrgentNotice(account);

  expect(backend.mails).toMatchObject([
    { to: account.email, text: expect.stringContaining('lun, 1 mar, 09:00') },
  ]);
});

test('a mail that the SMTP server rejected is sent once by the retry job', async () => {
  backend.isMailFailing = true;
  await sendUrgentNotice(await createAccount(backend));
  backend.isMailFailing = false;

  backend.clock.advanceBy(HOUR_MS);
  await retryQueuedMail.run(backend);
  backend.clock.advanceBy(HOUR_MS);
  await retryQueuedMail.run(backend);

  expect(backend.mails).toHaveLength(1);
});

test('no mail is sent to a user who switched notice emails off', async () => {
  const account = await createAccount(backend);
  await insertDocument(backend, preferencesCollection, { id: account.userId, noticeEmails: false });

  await sendUrgentNotice(account);

  expect(backend.mails).toEqual([]);
});

describe('the daily mail limit', () => {
  async function createAccountWithNotices(type, noticeCount) {
    const account = await createAccount(backend);
    await runUnitOfWork(backend, async (work) => {
      for (let index = 0; index < noticeCount; index++) {
        sendNotice(work, { userId: account.userId, type, params: {}, target: null });
      }
    });
    backend.clock.advanceBy(HOUR_MS);
    return account;
  }

  test('admits its last mail and stops the next', async () => {
    const account = await createAccountWithNotices(
      'session_cancelled',
      DAILY_NOTICE_MAIL_LIMIT - 1
    );

    await sendUrgentNotice(account);
    backend.clock.advanceBy(HOUR_MS);
    await sendUrgentNotice(account);

    expect(backend.mails).toHaveLength(1);
  });

  test('does not count notices of another type', async () => {
    const account = await createAccountWithNotices('group_join_requested', DAILY_NOTICE_MAIL_LIMIT);

    await sendUrgentNotice(account);

    expect(backend.mails).toHaveLength(1);
  });

  test('does not count notices older than a day', async () => {
    const account = await createAccountWithNotices('session_cancelled', DAILY_NOTICE_MAIL_LIMIT);
    backend.clock.advanceBy(DAY_MS);

    await sendUrgentNotice(account);

    expect(backend.mails).toHaveLength(1);
  });
});
