import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listServerDependencies } from './listServerDependencies';
import { runProgram } from './runProgram';

async function linkDependencies(releaseDirectory: string) {
  for (const { name, installedPath } of listServerDependencies()) {
    const linkPath = path.join(releaseDirectory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.resolve(installedPath), linkPath);
  }
}

/**
 * Builds the server and copies it outside the repository, where it can import only its production
 * dependencies, as after `npm ci --omit=dev`.
 */
export async function setup(project) {
  await runProgram('npm', ['run', 'build', '--workspace', 'server']);

  const releaseDirectory = await mkdtemp(path.join(tmpdir(), 'dinbahi-release-'));
  for (const entry of ['package.json', 'server/package.json', 'server/dist', 'server/public']) {
    await cp(entry, path.join(releaseDirectory, entry), { recursive: true });
  }
  await linkDependencies(releaseDirectory);
  project.provide('releaseDirectory', releaseDirectory);

  return () => rm(releaseDirectory, { recursive: true });
}
