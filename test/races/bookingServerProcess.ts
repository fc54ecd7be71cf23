import '@/dev/stack/disableMetadataServer';
import { requestSeat } from '@/dev/fixtures/bookings';
import { freezeClock } from '@/dev/invokeCallable';
import { createLocalPorts } from '@/dev/localPorts';
import { getSmtpUrl, getTestConfig } from '@/dev/stack/config';

// A child process that acts as one server instance, with its own group commit.

const [projectId] = process.argv.slice(2);
const ports = createLocalPorts(projectId, getSmtpUrl(getTestConfig()));

process.on('message', async ({ accounts, session, now }) => {
  const outcomes = await Promise.allSettled(
    accounts.map((account) => requestSeat(freezeClock(ports, now), account, session))
  );
  process.send(outcomes.map(({ value, reason }) => value?.status ?? reason.code));
});
process.on('disconnect', () => process.exit());

// Connects first, so that the instances start their transactions together.
void ports.db.listCollections().then(() => process.send('ready'));
