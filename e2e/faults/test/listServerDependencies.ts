import { readFileSync } from 'node:fs';

/** Returns the server's direct registry dependencies that `npm ci --omit=dev` installs. */
export function listServerDependencies() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));

  return Object.keys(packages.server.dependencies)
    .map((name) => {
      const nestedPath = `server/node_modules/${name}`;
      return { name, installedPath: nestedPath in packages ? nestedPath : `node_modules/${name}` };
    })
    .filter(({ installedPath }) => !packages[installedPath].dev && !packages[installedPath].link);
}
