import { startMailServer } from '@/dev/stack/mailServer';
import { createSmtpMailer } from '@/functions/mail/mailer';

test('a mail ends with the link to the app when appUrl is set', async () => {
  const mails = [];
  const mailServer = await startMailServer(0, (mail) => mails.push(mail));
  const mailer = createSmtpMailer(mailServer.url, 'hello@example.com', 'https://app.example.com');

  await mailer
    .sendMail({ to: 'nora@example.com', subject: 'Invitation', text: 'Open Rallyset.' })
    .finally(() => mailServer.stop());

  expect(mails[0].text.trim()).toBe('Open Rallyset.\n\nRallyset: https://app.example.com');
});
