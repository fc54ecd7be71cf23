import { parseArgs } from 'node:util';
import type { Mail } from '@/functions/mail/mailer';
import { runExpo } from '@/scripts/childProcess';
import { resolveFromRoot } from '@/scripts/paths';
import { runScript } from '@/scripts/runScript';
import { createLocalPorts } from './localPorts';
import { seedOnce } from './seed';
import { TEST_LOGINS } from './seed/logins';
import { getDevConfig, type StackConfig } from './stack/config';
import { startEmulators } from './stack/emulators';
import { applyStackEnvironment } from './stack/environment';
import { startJobs } from './stack/jobRunner';
import { startMailServer } from './stack/mailServer';
import { checkPrerequisites } from './stack/prerequisites';

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.trim()}\n`);
}

function printInstructions({ ports }: StackConfig): void {
  console.log(`\nRallyset runs at http://localhost:${ports.web}`);
  console.log('Sign in with any address; the code is printed here. Test logins:');
  for (const [role, { email }] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${role.padEnd(12)}${email}`);
  }
  console.log('Ctrl-C saves the data to .dev-data and stops everything.\n');
}

function serveApp({ ports, publicHost }: StackConfig, isLanEnabled: boolean): Promise<void> {
  const args = ['start', 'dev', '--port', String(ports.web)];
  if (!isLanEnabled) return runExpo([...args, '--localhost']);

  // Expo Go on an iPhone requires the CLI's Expo account, which offline mode does not send.
  const env = { EXPO_OFFLINE: '0', ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost };
  return runExpo([...args, '--lan'], { env });
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const config = getDevConfig(values.lan);
  await checkPrerequisites(config);
  applyStackEnvironment(config);

  console.log('Starting the emulators…');
  const mailServer = await startMailServer(config.ports.smtp, printMail);
  await startEmulators(config, resolveFromRoot('.dev-data'));

  console.log('Preparing the sample data…');
  const ports = createLocalPorts(config.projectId, mailServer.url);
  await seedOnce(ports);
  startJobs(ports);

  printInstructions(config);
  await serveApp(config, values.lan);
});
