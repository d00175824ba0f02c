import { createTemporaryDatabase } from '@dinbahi/dev-server/databases';
import type { TestProject } from 'vitest/node';

import { migrateDatabase } from '../src/db/migrateDatabase';
import { createPool } from '../src/db/pool';
import { exitWithStartupError } from '../src/exitWithStartupError';
import { createLogger } from '../src/logger';

/** Migrates one template database for the run. Each test file works on its own copy. */
export async function setup(project: TestProject) {
  const template = await createTemporaryDatabase().catch(exitWithStartupError);

  const logger = createLogger('error');
  const pool = createPool(template.url, 3, logger);
  try {
    await migrateDatabase(pool, logger).finally(() => pool.end());
  } catch (error) {
    await template.drop();
    throw error;
  }

  project.provide('templateDatabaseUrl', template.url);
  return template.drop;
}
