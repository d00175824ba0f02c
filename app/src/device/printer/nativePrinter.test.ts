import { printAsync } from 'expo-print';

import { buildCodedError } from '../test/builders';
import { nativePrinter } from './nativePrinter';

jest.mock('expo-print');

it('prints on A4', async () => {
  await nativePrinter.printHtml('<p>Poster</p>');

  expect(printAsync).toHaveBeenCalledWith({ html: '<p>Poster</p>', width: 595, height: 842 });
});

it('resolves when the user closes the dialog', async () => {
  printAsync.mockRejectedValueOnce(buildCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(nativePrinter.printHtml('<p>Poster</p>')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  printAsync.mockRejectedValueOnce(buildCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(nativePrinter.printHtml('<p>Poster</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
