import { createTemporaryDatabase } from '@dinbahi/dev-server/databases';
import type { Demo } from '@dinbahi/dev-server/demo/Demo';
import { seedDemo } from '@dinbahi/dev-server/demo/seedDemo';
import { startDevServer } from '@dinbahi/dev-server/startDevServer';

import { WEB_VERSION_DIRECTORY } from './previewServer';

/** A Tuesday afternoon. It is fixed so that screenshots are comparable between runs. */
const DEMO_TIME = '2026-09-22T14:37:00+05:30';

export interface DemoTemplate {
  databaseUrl: string;
  demo: Demo;
}

export async function seedDemoTemplate(databaseUrl: string): Promise<DemoTemplate> {
  const server = await startDevServer({ databaseUrl });
  try {
    return { databaseUrl, demo: await seedDemo(server, Date.parse(DEMO_TIME)) };
  } finally {
    // PostgreSQL copies only a database that has no connections.
    await server.stop();
  }
}

/** Runs `callback` against a server on a copy of the template's database. */
export async function withDemoCopy(
  template: DemoTemplate,
  callback: (demo: Demo) => Promise<void>,
): Promise<void> {
  const database = await createTemporaryDatabase(template.databaseUrl);
  // The demo's API clients hold the address of the server that seeded it.
  const port = Number(new URL(template.demo.server.url).port);
  const server = await startDevServer({
    databaseUrl: database.url,
    port,
    webDirectory: WEB_VERSION_DIRECTORY,
  });
  server.clock.setTime(DEMO_TIME);

  try {
    await callback({ ...template.demo, server });
  } finally {
    await server.stop();
    await database.drop();
  }
}
