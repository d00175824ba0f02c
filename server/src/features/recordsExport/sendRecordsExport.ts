import { SECOND_MS, toLocalDate } from '@dinbahi/domain/time';
import type { Response } from 'express';

import type { ServerContext } from '../../context';
import { streamSnapshot } from '../../db/readSnapshot';
import { sendFile } from '../../http/sendFile';
import type { ActorMembership } from '../access';
import { recordAuditEntry } from '../audit/recordAuditEntries';
import { createZipStream, type ZipEntry } from './createZipStream';
import { type ExportScope, loadExportScope } from './exportScope';
import { iterateDocumentEntries, iterateSelfieEntries } from './fileEntries';
import { SHEETS } from './sheets';
import { splitIntoCsvEntries } from './splitIntoCsvEntries';

/** Node disconnects a client that stops reading after up to twice this, which ends the snapshot. */
const IDLE_TIMEOUT_MS = 60 * SECOND_MS;

async function* iterateEntries(scope: ExportScope): AsyncGenerator<ZipEntry> {
  for (const sheet of SHEETS) {
    yield* splitIntoCsvEntries({ ...sheet, rows: sheet.iterateCsvRows(scope) });
  }
  yield* iterateDocumentEntries(scope);
  yield* iterateSelfieEntries(scope);
}

/** Streams all of a business's records as a ZIP, reading them only as fast as the client does. */
export async function sendRecordsExport(
  { db, clock }: ServerContext,
  owner: ActorMembership,
  response: Response,
): Promise<void> {
  const now = clock.now();
  await recordAuditEntry(db, {
    businessId: owner.businessId,
    actorStaffId: owner.staffId,
    event: { action: 'records_exported' },
    createdAt: now,
  });

  response.setTimeout(IDLE_TIMEOUT_MS);
  await streamSnapshot(db, async (snapshot) => {
    const scope = await loadExportScope(snapshot, owner, now);

    await sendFile(response, {
      fileName: `${owner.businessName} ${toLocalDate(now.getTime(), owner.timeZone)}.zip`,
      mimeType: 'application/zip',
      content: createZipStream(iterateEntries(scope), now),
    });
  });
}
