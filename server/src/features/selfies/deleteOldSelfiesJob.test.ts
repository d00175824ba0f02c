import { expect, it } from 'vitest';

import { startTestServer, toIsoInstant } from '../../../test';
import { enqueueJob } from '../../jobs/enqueueJob';
import { deleteOldSelfiesJob } from './deleteOldSelfiesJob';
import { createPendingSelfie, uploadSelfie } from './test/builders';

const server = await startTestServer();

async function storeSelfie(time) {
  server.clock.setTime(toIsoInstant(time));
  const pendingSelfie = await createPendingSelfie(server);
  await uploadSelfie(server, pendingSelfie);

  return pendingSelfie.selfieRequestId;
}

it('deletes only the photos that are older than 13 months', async () => {
  await storeSelfie('2025-08-21 09:00');
  const selfieRequestId = await storeSelfie('2025-08-23 09:00');

  server.clock.setTime(toIsoInstant('2026-09-22 09:00'));
  await enqueueJob(server.db, deleteOldSelfiesJob, {});

  await expect
    .poll(() => server.db.selectFrom('selfiePhotos').select('selfieRequestId').execute())
    .toEqual([{ selfieRequestId }]);
});
