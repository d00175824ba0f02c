import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { writeCacheFile } from '../test/builders';
import { nativeFilePicker } from './nativeFilePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

it('describes a document whose provider reports no size or type', async () => {
  const uri = writeCacheFile('9c1e', 'name,rate');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'staff.csv' }] });

  expect(await nativeFilePicker.pickDocument(['text/csv'])).toEqual({
    uri,
    name: 'staff.csv',
    mimeType: 'application/octet-stream',
    sizeBytes: 9,
  });
});

it.each([
  ['pickDocument', getDocumentAsync],
  ['pickPhoto', launchImageLibraryAsync],
  ['takePhoto', launchCameraAsync],
])('resolves %s to null when the user cancels', async (methodName, openPicker) => {
  openPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker[methodName]([])).toBeNull();
});
