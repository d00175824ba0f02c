import type { LocalFile } from '@dinbahi/app/src/device/files/LocalFile';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { FakeClock } from '../fakes/createFakeClock';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { createMemoryFile, readFileBytes } from '../fakes/memoryFile';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { downloadInBrowser, pickBrowserFile } from './browserFiles';
import { createBrowserQrScanner } from './createBrowserQrScanner';
import { createBrowserStorage } from './createBrowserStorage';

function createRunningClock(): FakeClock {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}

async function captureView(viewRef: RefObject<View | null>): Promise<LocalFile> {
  const uri = await captureRef(viewRef, { format: 'jpg', result: 'data-uri' });
  return createMemoryFile('photo.jpg', 'image/jpeg', readFileBytes({ uri }));
}

/** The fake device, with sharing, saving and printing turned into browser downloads. */
export function createBrowserDevice(phoneName: string): FakeDevice {
  const device = createFakeDevice(createRunningClock());
  device.locale.setLanguageCodes(navigator.languages.map((tag) => tag.slice(0, 2)));

  return {
    ...device,
    ...createBrowserStorage(phoneName),
    camera: { ...device.camera, QrScanner: createBrowserQrScanner(device.camera) },
    dateTimePicker: { ...device.dateTimePicker, Dialog: BrowserDateTimeDialog },
    filePicker: {
      ...device.filePicker,
      pickDocument: pickBrowserFile,
      pickPhoto: () => pickBrowserFile(['image/*']),
      takePhoto: () => pickBrowserFile(['image/*']),
    },
    files: {
      ...device.files,
      share: downloadInBrowser,
      save: (file) => downloadInBrowser(file).then(() => true),
    },
    images: { ...device.images, captureView },
    pdf: {
      ...device.pdf,
      createFromHtml: async (html, fileName) =>
        createMemoryFile(`${fileName}.html`, 'text/html', html),
      printFile: downloadInBrowser,
    },
    printer: {
      ...device.printer,
      printHtml: (html) => downloadInBrowser(createMemoryFile('print.html', 'text/html', html)),
    },
  };
}
