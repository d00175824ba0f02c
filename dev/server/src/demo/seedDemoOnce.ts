import type { DevServer } from '../startDevServer';
import { DEMO_OWNER } from './people';
import { seedDemo } from './seedDemo';

/** An empty table, created last. The seed makes many API calls, so it is not one transaction. */
const MARKER_TABLE = 'demo_seed_completed';

async function isSeedCompleted({ context }: DevServer): Promise<boolean> {
  const tables = await context.db.introspection.getTables();
  return tables.some(({ name }) => name === MARKER_TABLE);
}

async function deletePartialDemo({ context: { db } }: DevServer): Promise<void> {
  const ownerIds = db.selectFrom('users').select('id').where('authId', '=', DEMO_OWNER.email);
  await db.deleteFrom('businesses').where('ownerId', 'in', ownerIds).execute();
}

/** Seeds the demo unless an earlier run completed it. Replaces the data of an interrupted run. */
export async function seedDemoOnce(
  server: DevServer,
  nowMs: number,
  onSeedStart?: () => void,
): Promise<void> {
  if (await isSeedCompleted(server)) {
    return;
  }

  onSeedStart?.();
  await deletePartialDemo(server);
  await seedDemo(server, nowMs);
  await server.context.db.schema.createTable(MARKER_TABLE).addColumn('id', 'integer').execute();
}
