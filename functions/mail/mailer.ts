import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text only, so that users' text needs no escaping. */
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** With `appUrl`, every mail ends with that link. */
export function createSmtpMailer(smtpUrl: string, from: string, appUrl?: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      const text = appUrl ? `${mail.text}\n\nRallyset: ${appUrl}` : mail.text;
      await transport.sendMail({ ...mail, from, text });
    },
  };
}
