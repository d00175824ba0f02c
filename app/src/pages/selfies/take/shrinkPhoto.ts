import { SELFIE_MAX_SIDE_PX } from '@dinbahi/domain/selfies';

import type { DeviceServices } from '../../../device/DeviceServices';
import type { LocalFile } from '../../../device/files/LocalFile';

/** Resolves to a copy of `photo` within the upload size, and deletes `photo`. */
export async function shrinkPhoto(
  { files, images }: DeviceServices,
  photo: LocalFile,
): Promise<LocalFile> {
  const resizedPhoto = await images.resize(photo, SELFIE_MAX_SIDE_PX);
  await files.deleteTemporaryFile(photo);

  return resizedPhoto;
}
