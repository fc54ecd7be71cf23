import { getTestConfig } from '@/dev/stack/config';
import { startEmulators } from '@/dev/stack/emulators';
import { applyStackEnvironment } from '@/dev/stack/environment';
import { checkPrerequisites } from '@/dev/stack/prerequisites';
import { exportAndServeWebApp } from '@/dev/stack/webExport';
import { runExpo, runProcess } from '@/scripts/childProcess';
import { runScript } from '@/scripts/runScript';
import { startMailbox } from './support/mailbox';

const [suite, ...args] = process.argv.slice(2);
const config = getTestConfig();

async function startStack() {
  await checkPrerequisites(config);
  await startMailbox(config);
  await startEmulators(config);
}

async function fetchLocalText(port, path) {
  const response = await fetch(`http://localhost:${port}${path}`).catch(() => null);
  return response?.text();
}

/** Only `npm run test:stack` has both Metro and a mailbox. Any other stack is a busy port. */
async function isReusableStackRunning() {
  const metroStatus = await fetchLocalText(config.ports.web, '/status');
  const mails = await fetchLocalText(config.ports.mailbox, '/');
  return metroStatus === 'packager-status:running' && mails !== undefined;
}

function runJest(project, jestArgs) {
  return runProcess('jest', [...jestArgs, '--maxWorkers', '2', '--selectProjects', project]);
}

async function prepareStack({ needsWebApp }) {
  if (await isReusableStackRunning()) return;
  await Promise.all([startStack(), needsWebApp && exportAndServeWebApp(config)]);
}

async function runChecksWithoutStack() {
  for (const script of ['lint', 'typecheck', 'test:unit']) await runProcess('npm', ['run', script]);
}

const SUITES = {
  async all() {
    // The checks use one core, and the server tests often wait for the emulator's locks.
    await Promise.all([
      runChecksWithoutStack(),
      prepareStack({ needsWebApp: true }).then(() => runJest('server', ['--silent'])),
    ]);
    await runProcess('playwright', ['test']);
    await runJest('indexes', []);
  },
  async server() {
    await prepareStack({ needsWebApp: false });
    await runJest('server', args);
  },
  async e2e() {
    await prepareStack({ needsWebApp: true });
    await runProcess('playwright', ['test', ...args]);
  },
  async stack() {
    await startStack();
    await runExpo(['start', 'dev', '--localhost', '--port', String(config.ports.web), ...args]);
  },
};

runScript(async () => {
  applyStackEnvironment(config);
  await SUITES[suite]();
});
