import type { Demo } from '@dinbahi/dev-server/demo/Demo';
import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

export interface PhoneActions {
  /** Presses the last visible element that has this text or accessibility label. */
  press(textOrLabel: string | RegExp): Promise<void>;
  openTab(label: string): Promise<void>;
  fillField(label: string, value: string): Promise<void>;
  waitForText(textOrLabel: string | RegExp): Promise<void>;
  /** Confirms the open date or time dialog with `YYYY-MM-DD` or `HH:mm`. */
  pickDateTime(value: string): Promise<void>;
  /** Waits for the scanner, then shows it a QR code. */
  scanQrCode(payload: string): Promise<void>;
}

export interface SceneContext extends PhoneActions {
  demo: Demo;
  /** Other device controls are on `window.previewDevice`, through `page.evaluate`. */
  page: Page;
  t: TFunction;
  /** Waits for requests and rendering. `isFullHeight` extends the viewport over scrolled content. */
  capture(name: string, options?: { isFullHeight: boolean }): Promise<void>;
}

/** Each file in scenes/ exports `scenes: Scene[]`. Every run gets its own copy of the demo data. */
export interface Scene {
  name: string;
  /** Opens the owner's web version, signed out, in place of the phone preview. */
  isWebVersion?: boolean;
  /** Without it, the scene starts signed out. */
  loginEmail?: string;
  /** Changes the demo data before the app starts. The phone's clock then follows the server's. */
  prepare?(demo: Demo): Promise<unknown>;
  run(context: SceneContext): Promise<void>;
}
