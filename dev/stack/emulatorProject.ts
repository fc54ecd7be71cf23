import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context } from 'esbuild';
import functionsManifest from '@/functions/package.json';
import { functionsBuildOptions } from '@/scripts/functionsBuildOptions';
import { resolveFromRoot } from '@/scripts/paths';
import { addCleanupTask } from '@/scripts/runScript';
import { LOOPBACK, type StackConfig } from './config';

function buildFirebaseConfig({ publicHost, ports }: StackConfig): object {
  const host = publicHost === LOOPBACK ? LOOPBACK : '0.0.0.0';
  return {
    // The emulator watches this file, and reloads it on every change.
    firestore: { rules: resolveFromRoot('firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      // Each test worker uses a project of its own.
      singleProjectMode: false,
    },
  };
}

/** Writes a Firebase project that loads dev/functions.ts, keeps it current, and returns its path. */
export async function createEmulatorProject(config: StackConfig): Promise<string> {
  const directory = resolveFromRoot('dist', config.projectId);
  mkdirSync(path.join(directory, 'functions'), { recursive: true });
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(buildFirebaseConfig(config)));
  writeFileSync(path.join(directory, 'functions/package.json'), JSON.stringify(functionsManifest));

  const bundler = await context({
    ...functionsBuildOptions,
    entryPoints: ['dev/functions.ts'],
    outfile: path.join(directory, 'functions', functionsManifest.main),
  });
  addCleanupTask(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
  return directory;
}
