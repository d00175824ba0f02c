import { expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../test';
import { createPool } from '../db/pool';
import { limitToOneListener } from './limitToOneListener';

const server = await startTestServer();

it('leaves a connection for queries when a second listener is requested', async () => {
  const pool = createPool(server.databaseUrl, 2, server.context.logger);
  const adapterPool = limitToOneListener(pool);
  const listener = await adapterPool.connect();
  onTestFinished(() => listener.end().then(() => pool.end()));

  void adapterPool.connect();

  expect((await adapterPool.query('select 1')).rowCount).toBe(1);
});
