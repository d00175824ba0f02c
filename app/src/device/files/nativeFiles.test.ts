import { Directory, File, Paths } from 'expo-file-system';
import { downloadAsync } from 'expo-file-system/legacy';

import { buildCodedError, writeCacheFile } from '../test/builders';
import { nativeFiles } from './nativeFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system/legacy', () => ({
  downloadAsync: jest.fn(),
  FileSystemSessionType: { FOREGROUND: 1 },
}));

function downloadPdf({ fileName = 'payslip.pdf', status = 200, body = '%PDF' } = {}) {
  downloadAsync.mockImplementation(async (_url, uri) => {
    new File(uri).write(body);
    return { status };
  });
  return nativeFiles.download({
    url: 'http://127.0.0.1/payslip',
    token: 'secret',
    fileName,
    mimeType: 'application/pdf',
  });
}

describe('download', () => {
  it('sends the token as a Bearer header', async () => {
    await downloadPdf();

    expect(downloadAsync.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer secret' });
  });

  it('replaces path separators in the file name', async () => {
    const file = await downloadPdf({ fileName: '../रवि s/o Mohan.pdf' });

    expect(file).toMatchObject({ name: '..-रवि s-o Mohan.pdf', sizeBytes: 4 });
  });

  it('keeps an earlier download with the same name', async () => {
    const firstFile = await downloadPdf({ body: 'first' });
    await downloadPdf({ body: 'second' });

    expect(await new File(firstFile.uri).text()).toBe('first');
  });

  it('rejects a refusal with its status and body', async () => {
    await expect(downloadPdf({ status: 404, body: 'missing' })).rejects.toMatchObject({
      status: 404,
      responseText: 'missing',
    });
  });

  it('is deleted by clearCache', async () => {
    const file = await downloadPdf();

    await nativeFiles.clearCache();

    expect(new File(file.uri).exists).toBe(false);
  });
});

it.each(['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'])(
  'clears the files that a library left in its %s directory',
  async (directoryName) => {
    new Directory(Paths.cache, directoryName).create();
    const uri = writeCacheFile(`${directoryName}/photo.jpg`, 'jpeg');

    await nativeFiles.clearCache();

    expect(new File(uri).exists).toBe(false);
  },
);

it('deletes a temporary file', async () => {
  const uri = writeCacheFile('camera.jpg', 'jpeg');

  await nativeFiles.deleteTemporaryFile({ uri });

  expect(new File(uri).exists).toBe(false);
});

describe('a persisted photo', () => {
  it('survives the deletion of its source', async () => {
    const uri = writeCacheFile('selfie.jpg', 'jpeg');
    await nativeFiles.persistPhoto('kept', { uri });

    new File(uri).delete();

    expect(nativeFiles.getPersistedPhoto('kept')).toMatchObject({ sizeBytes: 4 });
  });

  it('can be deleted twice', async () => {
    await nativeFiles.persistPhoto('sent', { uri: writeCacheFile('selfie.jpg', 'jpeg') });

    await nativeFiles.deletePersistedPhoto('sent');
    await nativeFiles.deletePersistedPhoto('sent');

    expect(nativeFiles.getPersistedPhoto('sent')).toBeNull();
  });
});

describe('save', () => {
  it('numbers a second copy instead of overwriting the first', async () => {
    const directory = new Directory(Paths.document, 'picked');
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

    await nativeFiles.save(await downloadPdf({ body: 'first' }));
    await nativeFiles.save(await downloadPdf({ body: 'second' }));

    expect(await new File(directory, 'payslip.pdf').text()).toBe('first');
    expect(await new File(directory, 'payslip (1).pdf').text()).toBe('second');
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to false on %s',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(buildCodedError(code));

      expect(await nativeFiles.save(await downloadPdf())).toBe(false);
    },
  );
});
