import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Exports the web version as production does, into a temporary directory. */
export async function setup(project) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dinbahi-web-'));

  await promisify(execFile)(
    'npm',
    ['run', 'build', '--workspace', 'app', '--', '--output-dir', outputDirectory],
    {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  project.provide('webDirectory', outputDirectory);

  return () => rm(outputDirectory, { recursive: true });
}
