import { noop } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { pickBy } from 'es-toolkit/object';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { HOUR_MS } from '@/domain/core/time';
import { membershipCollection } from '@/domain/memberships/schemas';
import { retryCardRefunds } from '@/functions/payments/refundPayment';
import { jobs } from '@/functions/registry';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { interruptAfterCommits } from '@/test/support/interruptAfterCommits';
import { expectConsistentDatabase, sumPayments } from '@/test/support/invariants';
import { setUpBackend } from '@/test/support/setUpBackend';
import { BOOKING_OPERATIONS } from './bookingOperations';
import { CLOSURE_OPERATIONS } from './closureOperations';
import { MEMBERSHIP_OPERATIONS } from './membershipOperations';

/**
 * The functions that move money, seats or credits. `prepareRequest` gets a membership scenario, in
 * which a class costs €15 and a plan of 8 credits €50. `expected` omits the figures that are 0.
 */
const OPERATIONS = [...BOOKING_OPERATIONS, ...MEMBERSHIP_OPERATIONS, ...CLOSURE_OPERATIONS];

const backend = setUpBackend();

async function runAllJobs() {
  backend.clock.advanceBy(HOUR_MS);
  for (const job of jobs) await job.run(backend);
}

async function sendTwice(sendRequest) {
  await sendRequest();
  await sendRequest();
}

/** The request is not repeated, so the jobs alone must complete it. */
async function sendWithInterruption(sendRequest) {
  await interruptAfterCommits(backend, 1, sendRequest);
}

/** Like a device or the scheduler, repeats the request only for as long as it fails. */
async function sendWithGatewayFailures(sendRequest) {
  let hasSucceeded = false;
  for (const behavior of ['unreachable', 'losesResponse', 'succeeds']) {
    backend.gateway.behavior = behavior;
    if (hasSucceeded) {
      await retryCardRefunds.run(backend).catch(noop);
    } else {
      const [{ status }] = await Promise.allSettled([sendRequest()]);
      hasSucceeded = status === 'fulfilled';
    }
  }
}

async function sendWithMailFailure(sendRequest) {
  backend.isMailFailing = true;
  await sendRequest();
  backend.isMailFailing = false;
}

/** An operation that uses neither the gateway nor mail is one transaction, and cannot stop midway. */
function listFaults({ usesGateway, expected }) {
  const sendsMail = expected.mailCount > 0;
  return [
    ['is sent twice', sendTwice],
    (usesGateway || sendsMail) && ['stops after its first commit', sendWithInterruption],
    usesGateway && ['meets a failing gateway', sendWithGatewayFailures],
    sendsMail && ['meets a failing mail server', sendWithMailFailure],
  ].filter(Boolean);
}

async function readNonZeroFigures() {
  const sessions = await backend.listDocuments(sessionCollection);
  const memberships = await backend.listDocuments(membershipCollection);
  const figures = {
    bookedCount: sumBy(sessions, (session) => session.bookedCount),
    creditsLeft: sumBy(memberships, (membership) => membership.creditsLeft),
    paidCents: await sumPayments(backend, { status: 'succeeded' }),
    refundedCents: await sumPayments(backend, { type: 'refund' }),
    renewalChargeCount: backend.gateway.renewals.size,
    mailCount: backend.mails.length,
  };
  return pickBy(figures, (value) => value !== 0);
}

describe.each(OPERATIONS)('$name', (operation) => {
  test.each(listFaults(operation))('applies exactly once when it %s', async (_, sendWithFault) => {
    const club = await createMembershipScenario(backend);
    const sendRequest = await operation.prepareRequest(backend, club);
    backend.mails = [];

    await sendWithFault(sendRequest);
    await runAllJobs();

    expect(await readNonZeroFigures()).toEqual(operation.expected);
    await expectConsistentDatabase(backend);
  });
});
