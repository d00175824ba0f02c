import { readFile } from 'node:fs/promises';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/pdf/worker.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Workspaces are TypeScript source, so they are the only dependencies that need bundling.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@dinbahi/')),
});
