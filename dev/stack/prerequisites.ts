import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK, type StackConfig } from './config';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK, () => server.close(() => resolve(true)));
  });
}

/** Throws a one-line error for the first missing tool or busy port. */
export async function checkPrerequisites({ ports }: StackConfig): Promise<void> {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools@14'
    );
  }
  // macOS has a `java` on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not installed. The Firestore emulator needs Java 17 or later.');
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new Error(`Port ${port} (${name}) is in use. Free it, or set RALLYSET_PORT_BASE.`);
    }
  }
}
