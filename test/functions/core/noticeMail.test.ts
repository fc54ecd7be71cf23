import { createAccount } from '@/dev/fixtures/auth';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { HOUR_MS } from '@/domain/core/time';
import { preferencesCollection } from '@/domain/settings/schemas';
import { runUnitOfWork } from '@/functions/core/transaction';
import { retryQueuedMail } from '@/functions/mail/outbox';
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
