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

runScript(async () => {
  applyStackEnvironment(config);
  if (suite === 'stack') {
    await startStack();
    await runExpo(['start', 'dev', '--localhost', '--port', String(config.ports.web), ...args]);
    return;
  }

  if (!(await isStackRunning())) {
    await Promise.all([startStack(), suite !== 'server' && exportAndServeWebApp(config)]);
  }
  if (suite !== 'e2e') await runJest('server', suite === 'all' ? ['--silent'] : args);
  if (suite !== 'server') await runProcess('playwright', ['test', ...args]);
  if (suite === 'all') await runJest('indexes', []);
});
