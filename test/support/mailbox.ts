import { once } from 'node:events';
import express from 'express';
import { LOOPBACK } from '@/dev/stack/config';
import { startMailServer } from '@/dev/stack/mailServer';

/** Starts the stack's SMTP server, and serves its mail over HTTP to the browser tests. */
export async function startMailbox({ ports }) {
  const mails = [];
  await startMailServer(ports.smtp, (mail) => mails.push(mail));
  const server = express()
    .get('/', (request, response) =>
      response.json(mails.filter(({ to }) => to === request.query.to))
    )
    .listen(ports.mailbox, LOOPBACK);
  await once(server, 'listening');
}

export async function fetchMails({ ports }, to) {
  const response = await fetch(
    `http://${LOOPBACK}:${ports.mailbox}/?${new URLSearchParams({ to })}`
  );
  return response.json();
}
