import { DAY_MS } from '@dinbahi/domain/time';

import type { DeviceServices } from '../../device/DeviceServices';
import type { SelfieItem } from './queueItem';
import type { QueueSender } from './QueueSender';
import { sendSingleItem } from './sendSingleItem';

function buildFormData({ clock, files }: DeviceServices, item: SelfieItem): FormData {
  const formData = new FormData();
  formData.append('takenAt', new Date(item.atMs).toISOString());
  formData.append('sentAt', clock.now().toISOString());
  for (const [name, value] of Object.entries(item.payload)) {
    formData.append(name, String(value));
  }

  // Without a photo, the server confirms an earlier upload or refuses the item.
  const photo = files.getPersistedPhoto(item.id);
  if (photo) {
    files.appendToFormData(formData, 'photo', photo);
  }

  return formData;
}

export const selfieSender: QueueSender<SelfieItem> = {
  kind: 'selfie',
  batchSize: 1,
  // The request's screen shows a received selfie as sent, also where its cached read is older.
  retentionMs: DAY_MS,
  topic: 'selfies',

  send(items) {
    return async (dispatch, _getState, { device }) => {
      const item = items[0] as SelfieItem;

      return dispatch(
        sendSingleItem(item, {
          method: 'POST',
          url: `/selfie-requests/${item.id}/photo`,
          data: buildFormData(device, item),
        }),
      );
    };
  },

  deleteFiles: (item, files) => files.deletePersistedPhoto(item.id),
};
