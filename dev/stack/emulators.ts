import { existsSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { hasExited, startProcess } from '@/scripts/childProcess';
import type { StackConfig } from './config';
import { createEmulatorProject } from './emulatorProject';
import { waitUntil } from './waitUntil';

/** Starts the Auth, Firestore and Functions emulators. Data persists only with `dataDirectory`. */
export async function startEmulators(config: StackConfig, dataDirectory?: string): Promise<void> {
  const projectDirectory = await createEmulatorProject(config);
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    config.projectId,
  ];
  // This flag runs every function in one process, instead of forking about 165 MB for each.
  args.push('--inspect-functions', String(config.ports.inspector));
  if (dataDirectory) args.push('--export-on-exit', dataDirectory);
  if (dataDirectory && existsSync(dataDirectory)) args.push('--import', dataDirectory);

  const logPath = path.join(projectDirectory, 'emulators.log');
  const logFile = openSync(logPath, 'w');
  // Detached, because a second SIGINT from the terminal would abort the export of the data.
  const emulators = startProcess('firebase', args, {
    cwd: projectDirectory,
    detached: true,
    stdio: ['ignore', logFile, logFile],
  });

  await waitUntil('the emulators are ready', () => {
    const log = readFileSync(logPath, 'utf8');
    if (hasExited(emulators) || log.includes('Failed to load function definition')) {
      throw new Error(`The emulators did not start. See ${logPath}.`);
    }
    return log.includes('All emulators ready');
  });
}
