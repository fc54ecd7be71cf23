import { once } from 'es-toolkit/function';

const cleanupTasks: (() => unknown)[] = [];

/** Registers a task for when the script ends. Tasks run in reverse order. */
export function addCleanupTask(task: () => unknown): void {
  cleanupTasks.unshift(task);
}

const exitAfterCleanup = once(async (exitCode: number) => {
  for (const runTask of cleanupTasks) await runTask();
  process.exit(exitCode);
});

/** Runs a command-line script, and cleans up after success, failure or Ctrl-C. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitAfterCleanup(130));
  }
  main().then(
    () => exitAfterCleanup(0),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      return exitAfterCleanup(1);
    }
  );
}
