import type { LocalFile } from '@dinbahi/app/src/device/files/LocalFile';
import type { HapticPattern, Haptics } from '@dinbahi/app/src/device/haptics/Haptics';
import type { PdfService } from '@dinbahi/app/src/device/pdf/PdfService';
import type { Printer } from '@dinbahi/app/src/device/printer/Printer';
import type { Speech } from '@dinbahi/app/src/device/speech/Speech';
import type { Splash } from '@dinbahi/app/src/device/splash/Splash';

import { createMemoryFile } from './memoryFile';

export interface FakePrinter extends Printer {
  printedHtml: string[];
}

export function createFakePrinter(): FakePrinter {
  const printedHtml: string[] = [];
  return { printedHtml, printHtml: async (html) => void printedHtml.push(html) };
}

/** `createFromHtml` renders nothing: the file that it returns contains the HTML source. */
export interface FakePdfService extends PdfService {
  printedFiles: LocalFile[];
}

export function createFakePdfService(): FakePdfService {
  const printedFiles: LocalFile[] = [];
  return {
    printedFiles,
    createFromHtml: async (html, fileName) => createMemoryFile(fileName, 'application/pdf', html),
    printFile: async (file) => void printedFiles.push(file),
  };
}

export interface FakeSpeech extends Speech {
  utterances: { text: string; languageCode: string }[];
  /** An utterance lasts until `stop`. */
  isSpeaking(): boolean;
}

export function createFakeSpeech(): FakeSpeech {
  const utterances: FakeSpeech['utterances'] = [];
  let isSpeaking = false;

  return {
    utterances,
    isSpeaking: () => isSpeaking,
    speak(text, languageCode) {
      utterances.push({ text, languageCode });
      isSpeaking = true;
    },
    stop() {
      isSpeaking = false;
    },
  };
}

export interface FakeHaptics extends Haptics {
  played: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const played: HapticPattern[] = [];
  return { played, play: (pattern) => void played.push(pattern) };
}

export interface FakeSplash extends Splash {
  isVisible(): boolean;
}

export function createFakeSplash(): FakeSplash {
  let isVisible = true;
  return {
    isVisible: () => isVisible,
    hide() {
      isVisible = false;
    },
  };
}
