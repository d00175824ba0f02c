import { printToFileAsync } from 'expo-print';

import { writeCacheFile } from '../test/builders';
import { nativePdf } from './nativePdf';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print');

it('gives the rendered PDF the requested name on disk', async () => {
  printToFileAsync.mockResolvedValue({ uri: writeCacheFile('3f2a.pdf', '%PDF') });

  const file = await nativePdf.createFromHtml('<p>Poster</p>', 'poster.pdf');

  expect(file).toMatchObject({ uri: expect.stringMatching(/\/poster\.pdf$/), sizeBytes: 4 });
});
