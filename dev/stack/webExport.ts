import { once } from 'node:events';
import express from 'express';
import { runExpo } from '@/scripts/childProcess';
import { resolveFromRoot } from '@/scripts/paths';
import { LOOPBACK, type StackConfig } from './config';

/** Serves a single-page app until the process ends. */
export async function serveWebApp(directory: string, port: number): Promise<void> {
  const server = express()
    .use(express.static(directory))
    .use((_, response) => response.sendFile('index.html', { root: directory }))
    .listen(port, LOOPBACK);
  await once(server, 'listening');
}

/** Bundles the dev entry as for production, and serves it on the stack's web port. */
export async function exportAndServeWebApp(config: StackConfig): Promise<void> {
  const outputDirectory = resolveFromRoot('dev/dist', config.projectId);
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await serveWebApp(outputDirectory, config.ports.web);
}
