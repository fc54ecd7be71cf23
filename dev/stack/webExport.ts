import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { runExpo } from '@/scripts/childProcess';
import { resolveFromRoot } from '@/scripts/paths';
import { LOOPBACK, type StackConfig } from './config';

/** Serves a single-page app until the process ends, and returns its origin. */
export async function serveWebApp(directory: string, port: number): Promise<string> {
  const server = express()
    .use(express.static(directory))
    .use((_, response) => response.sendFile('index.html', { root: directory }))
    .listen(port, LOOPBACK);
  await once(server, 'listening');
  return `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

/** Bundles the dev entry as for production, and returns the output directory. */
export async function exportWebApp(config: StackConfig): Promise<string> {
  const outputDirectory = resolveFromRoot('dev/dist', config.projectId);
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return outputDirectory;
}

export async function exportAndServeWebApp(config: StackConfig): Promise<void> {
  await serveWebApp(await exportWebApp(config), config.ports.web);
}
