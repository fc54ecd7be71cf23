import { getTestConfig } from '@/dev/stack/config';
import { startMailServer } from '@/dev/stack/mailServer';
import { createBackend } from './createBackend';

/** Monday 1 March 2027, 09:00 in Madrid. */
export const START_TIME = Date.parse('2027-03-01T08:00:00Z');

export function getWorkerProjectId(workerId = process.env.JEST_WORKER_ID) {
  return `${getTestConfig().projectId}-${workerId}`;
}

function createManualClock() {
  let timestamp = START_TIME;
  return {
    now: () => timestamp,
    /** Accepts a timestamp or an ISO date and time. */
    setTime(time) {
      timestamp = new Date(time).getTime();
    },
    advanceBy(durationMs) {
      timestamp += durationMs;
    },
  };
}

async function clearEmulators(projectId) {
  const urls = [
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${projectId}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, { method: 'DELETE', headers: { connection: 'close' } });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
  }
}

/**
 * Gives each test an empty database, a manual clock, a fresh gateway and an SMTP server. Received
 * mail is in `backend.mails`; setting `backend.isMailFailing` makes the server reject mail.
 * With `resetHook: beforeAll`, the tests of a file share this state.
 */
export function setUpBackend({ resetHook = beforeEach } = {}) {
  const projectId = getWorkerProjectId();
  const backend = {};
  let mailServer;

  beforeAll(async () => {
    mailServer = await startMailServer(0, (mail) => {
      if (backend.isMailFailing) throw new Error('Mailbox unavailable');
      backend.mails.push(mail);
    });
  });

  resetHook(async () => {
    await clearEmulators(projectId);
    Object.assign(backend, createBackend(projectId, mailServer.url), {
      clock: createManualClock(),
      mails: [],
      isMailFailing: false,
    });
  });

  afterAll(async () => {
    await mailServer.stop();
    await backend.db?.terminate();
  });

  return backend;
}

export function expectRefusal(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}
