import pg from 'pg';
import { expect, it } from 'vitest';

import { isDatabaseUnavailableError } from './errors';

it('classifies a missing Unix socket as an unavailable database', async () => {
  const client = new pg.Client({ host: import.meta.dirname });

  await expect(client.connect()).rejects.toSatisfy(isDatabaseUnavailableError);
});
