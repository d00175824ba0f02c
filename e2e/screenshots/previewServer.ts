import { exec } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { drainHttpServer } from '@dinbahi/server/http/drainHttpServer';
import express from 'express';

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/app');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

export async function bundlePreview(): Promise<void> {
  await promisify(exec)('expo export --platform web --no-minify', {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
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
