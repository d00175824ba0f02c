import type { LocalFile } from '../../../device/files/LocalFile';
import { enqueueItem } from '../../../redux/queue/queueThunks';
import { syncQueue } from '../../../redux/queue/syncQueue';
import type { AppThunk } from '../../../redux/store';
import type { SelfieDraft } from './SelfieDraft';
import { shrinkPhoto } from './shrinkPhoto';

interface SelfieInput {
  selfieRequestId: string;
  staffId: string;
  draft: SelfieDraft;
  stampedPhoto: LocalFile;
}

/** Starts the upload once the photo and its queue item are on disk. Rejects if a write fails. */
export function enqueueSelfie(input: SelfieInput): AppThunk<Promise<void>> {
  const { selfieRequestId: id, staffId, draft, stampedPhoto } = input;
  const { lat, lng, accuracyM, isMocked } = draft.fix;
  const payload = { lat, lng, accuracyM, isMocked };

  return async (dispatch, _getState, { device }) => {
    const photo = await shrinkPhoto(device, stampedPhoto);
    await device.files.persistPhoto(id, photo);
    await dispatch(enqueueItem({ id, staffId, atMs: draft.takenAtMs, kind: 'selfie', payload }));

    void dispatch(syncQueue());
    await Promise.allSettled([photo, draft.photo].map(device.files.deleteTemporaryFile));
  };
}
