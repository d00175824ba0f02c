// npm run screenshots -- [<file>[/<scene>]...] [--variants all|dark-hi-320,...] [--skip-bundle]
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createTemporaryDatabase } from '@dinbahi/dev-server/databases';

import { launchChromium } from '../launchChromium';
import { seedDemoTemplate, withDemoCopy, type DemoTemplate } from './demoTemplate';
import { loadSceneFiles, type SceneFile } from './loadSceneFiles';
import { bundlePreview, bundleWebVersion, startPreviewServer } from './previewServer';
import { runScene, type Screenshot } from './runScene';
import { DEFAULT_VARIANT_NAMES, parseVariants } from './variants';
import { writeContactSheet } from './writeContactSheet';

const OUTPUT_ROOT = path.resolve(import.meta.dirname, '../../screenshots');

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: DEFAULT_VARIANT_NAMES },
    'skip-bundle': { type: 'boolean', default: false },
  },
});
const variants = parseVariants(values.variants);
const sceneFiles = await loadSceneFiles(positionals);

const browser = await launchChromium();
const preview = await startPreviewServer();
const templateDatabase = await createTemporaryDatabase();

async function bundleApps(): Promise<void> {
  const scenes = sceneFiles.flatMap((sceneFile) => sceneFile.scenes);
  if (scenes.some((scene) => !scene.isWebVersion)) await bundlePreview();
  if (scenes.some((scene) => scene.isWebVersion)) await bundleWebVersion();
}

/** A failed scene sets the exit code and does not stop the others. */
async function captureSceneFile(
  { name, scenes }: SceneFile,
  template: DemoTemplate,
): Promise<void> {
  const outputDirectory = path.join(OUTPUT_ROOT, name);
  const screenshots: Screenshot[] = [];
  const sharedOptions = {
    browser,
    previewUrl: preview.url,
    outputDirectory,
    onScreenshot: (screenshot: Screenshot) => screenshots.push(screenshot),
  };
  await rm(outputDirectory, { recursive: true, force: true });

  for (const variant of variants) {
    for (const scene of scenes) {
      try {
        await withDemoCopy(template, (demo) =>
          runScene({ ...sharedOptions, demo, scene, variant }),
        );
      } catch (error) {
        console.error(`Failed scene=${name}/${scene.name} variant=${variant.name}`, error);
        process.exitCode = 1;
      }
    }
  }

  await writeContactSheet(browser, screenshots, `${outputDirectory}.png`);
  console.log(`${outputDirectory}.png (${screenshots.length} screenshots)`);
}

try {
  const [template] = await Promise.all([
    seedDemoTemplate(templateDatabase.url),
    values['skip-bundle'] ? undefined : bundleApps(),
  ]);
  for (const sceneFile of sceneFiles) {
    await captureSceneFile(sceneFile, template);
  }
} finally {
  await browser.close();
  await Promise.all([preview.stop(), templateDatabase.drop()]);
}
