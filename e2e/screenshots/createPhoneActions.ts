import type { Locator, Page } from 'playwright-core';

import type { PhoneActions } from './Scene';

export function createPhoneActions(page: Page): PhoneActions {
  /** Inactive tabs and covered stack screens stay in the DOM, marked `aria-hidden`. */
  function selectActiveElement(locator: Locator): Locator {
    return locator
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .last();
  }

  function findElement(textOrLabel: string | RegExp): Locator {
    const byText = page.getByText(textOrLabel, { exact: true });
    return selectActiveElement(byText.or(page.getByLabel(textOrLabel, { exact: true })));
  }

  return {
    press: (textOrLabel) => findElement(textOrLabel).click(),
    openTab: (label) =>
      selectActiveElement(page.getByRole('tab', { name: label, exact: true })).click(),
    fillField: (label, value) =>
      selectActiveElement(page.getByLabel(label, { exact: true })).fill(value),
    waitForText: (textOrLabel) => findElement(textOrLabel).waitFor(),
    async pickDateTime(value) {
      const input = page.getByTestId('date-time-input');
      await input.fill(value);
      await input.press('Enter');
      await input.waitFor({ state: 'detached' });
    },
    async scanQrCode(payload) {
      await page.getByTestId('qr-scanner').waitFor({ state: 'attached' });
      await page.evaluate((text) => window.previewDevice.camera.emitQrFrame(text), payload);
    },
  };
}
