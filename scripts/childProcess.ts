import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { REPOSITORY_ROOT } from './paths';
import { addCleanupTask } from './runScript';

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Starts a process that is interrupted, and waited for, when the script ends. */
export function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {}
): ChildProcess {
  const child = spawn(command, args, { cwd: REPOSITORY_ROOT, stdio: 'inherit', ...options });
  addCleanupTask(async () => {
    if (hasExited(child)) return;
    child.kill('SIGINT');
    await once(child, 'exit');
  });
  return child;
}

export async function runProcess(
  command: string,
  args: string[],
  options?: SpawnOptions
): Promise<void> {
  const [exitCode] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}.`);
}

/** Runs the Expo CLI without contacting Expo's servers. */
export function runExpo(args: string[], options: SpawnOptions = {}): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env };
  return runProcess('expo', args, { ...options, env });
}
