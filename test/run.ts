import { getTestConfig, LOOPBACK } from '@/dev/stack/config';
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

/** Detects the stack of `npm run test:stack`, which the other commands reuse. */
async function isStackRunning() {
  const response = await fetch(`http://${LOOPBACK}:${config.ports.hub}/emulators`).catch(
    () => null
  );
  return response?.ok === true;
}

function runJest(project, jestArgs) {
  return runProcess('jest', [...jestArgs, '--maxWorkers', '2', '--selectProjects', project]);
}

async function prepareStack({ needsWebApp }) {
  if (await isStackRunning()) return;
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
