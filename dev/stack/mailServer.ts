import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '@/functions/mail/mailer';
import { LOOPBACK } from './config';

interface MailServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server that passes each mail to `onMail`, and rejects the mail if that throws. */
export async function startMailServer(
  port: number,
  onMail: (mail: Mail) => void
): Promise<MailServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finish) {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => onMail({ to, subject, text }))
        .then(() => finish(), finish);
    },
  });
  const server = smtpServer.listen(port, LOOPBACK);
  await once(server, 'listening');

  return {
    url: `smtp://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
