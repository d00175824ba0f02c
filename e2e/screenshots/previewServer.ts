import { exec } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { drainHttpServer } from '@dinbahi/server/http/drainHttpServer';
import express from 'express';

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/app');
const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');

export const WEB_VERSION_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

async function runBundler(command: string, cwd: string): Promise<void> {
  await promisify(exec)(command, { cwd, env: { ...process.env, EXPO_OFFLINE: '1' } });
}

export function bundlePreview(): Promise<void> {
  return runBundler('expo export --platform web --no-minify', PREVIEW_DIRECTORY);
}

/** Writes the production build to WEB_VERSION_DIRECTORY. */
export function bundleWebVersion(): Promise<void> {
  return runBundler('npm run build', APP_DIRECTORY);
}

/** Serves the output of `bundlePreview`. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = express()
    .use(express.static(path.join(PREVIEW_DIRECTORY, 'dist')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => drainHttpServer(server),
  };
}
