import path from 'node:path';

import { createI18n } from '@dinbahi/app/src/i18n/createI18n';
import type { PreviewSettings } from '@dinbahi/dev-app/src/preview/PreviewSettings';
import type { Demo } from '@dinbahi/dev-server/demo/Demo';
import { signInByEmail } from '@dinbahi/dev-server/demo/demoClient';
import { DEFAULT_TIME_ZONE } from '@dinbahi/domain/time';
import type { Browser, Page } from 'playwright-core';

import { createPhoneActions } from './createPhoneActions';
import { monitorPageActivity } from './monitorPageActivity';
import type { Scene, SceneContext } from './Scene';
import type { Variant } from './variants';

// Covers the slowest step: starting the PDF worker and mailing a month of payslips.
const ACTION_TIMEOUT_MS = 45_000;
const STARTUP_TIMEOUT_MS = 90_000;

export interface Screenshot {
  name: string;
  variant: Variant;
  png: Buffer;
}

export interface SceneRun {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  demo: Demo;
  scene: Scene;
  variant: Variant;
  onScreenshot(screenshot: Screenshot): void;
}

async function startApp(page: Page, { demo, scene, previewUrl }: SceneRun): Promise<void> {
  await scene.prepare?.(demo);
  const client = scene.loginEmail ? await signInByEmail(demo.server, scene.loginEmail) : undefined;
  const settings: PreviewSettings = {
    apiUrl: demo.server.url,
    startTimeMs: demo.server.clock.now().getTime(),
    token: client?.token,
  };

  await page.addInitScript(`window.previewSettings = ${JSON.stringify(settings)}`);
  await page.goto(scene.isWebVersion ? demo.server.url : previewUrl, {
    timeout: STARTUP_TIMEOUT_MS,
  });
  await page.getByRole('button').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Returns the height of the content that the tallest scroll view hides. */
function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

/** When the scene throws, captures the screen as `<scene>-failed` and rethrows. */
export async function runScene(run: SceneRun): Promise<void> {
  const { browser, outputDirectory, demo, scene, variant, onScreenshot } = run;
  const { colorScheme, language, viewport } = variant;
  const page = await browser.newPage({
    colorScheme,
    viewport,
    locale: `${language}-IN`,
    reducedMotion: 'reduce',
    timezoneId: DEFAULT_TIME_ZONE,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const waitUntilIdle = monitorPageActivity(page);
  const pageError = new Promise((_resolve, reject) => page.on('pageerror', reject));

  const capture: SceneContext['capture'] = async (captureName, options) => {
    const name = `${scene.name}-${captureName}`;
    await waitUntilIdle();
    if (options?.isFullHeight) {
      const height = viewport.height + (await measureOverflowHeight(page));
      await page.setViewportSize({ ...viewport, height });
      await waitUntilIdle();
    }

    const png = await page.screenshot({
      path: path.join(outputDirectory, `${name}.${variant.name}.png`),
    });
    onScreenshot({ name, variant, png });
    await page.setViewportSize(viewport);
  };

  try {
    const context = { ...createPhoneActions(page), demo, page, capture, t: createI18n(language).t };
    await Promise.race([startApp(page, run).then(() => scene.run(context)), pageError]);
  } catch (error) {
    await capture('failed');
    throw error;
  } finally {
    await page.close();
  }
}
