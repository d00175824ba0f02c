import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { describeFile } from '../files/describeFile';
import type { LocalFile } from '../files/LocalFile';
import type { FilePicker } from './FilePicker';

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // Makes iOS convert HEIC photos to JPEG.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPickedPhoto({ assets }: ImagePicker.ImagePickerResult): LocalFile | null {
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  return describeFile(asset.uri, asset.fileName ?? 'photo.jpg', asset.mimeType ?? 'image/jpeg');
}

export const nativeFilePicker: FilePicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    return describeFile(asset.uri, asset.name, asset.mimeType ?? 'application/octet-stream');
  },
  pickPhoto: async () => toPickedPhoto(await ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS)),
  takePhoto: async () => toPickedPhoto(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS)),
};
