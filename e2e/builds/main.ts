/**
 * Checks the sources of all four builds, and the size of the Android bundle. The app is exported to
 * a temporary directory, because the server would serve source maps from `app/dist`.
 */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertProductionSources, type Build } from './assertProductionSources';

const MAX_ANDROID_BUNDLE_BYTES = 7_500_000;
const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const APP_ENTRY_PATHS = {
  android: '/app/index.tsx',
  ios: '/app/index.tsx',
  web: '/app/index.web.tsx',
};

const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function exportApp(outputDirectory: string): void {
  const bytecodeFlags = hasHermesCompiler ? [] : ['--no-bytecode'];
  const flags = ['--source-maps', '--output-dir', outputDirectory, ...bytecodeFlags];

  execFileSync('npx', ['expo', 'export', ...flags], {
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    stdio: 'inherit',
  });
}

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}

/** Metro lists a source from the repository's root, and esbuild from the source map's directory. */
function readSourcePaths(directory: string): string[] {
  return listFiles(directory, '.map').flatMap((mapPath) => {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
    const mapDirectory = path.relative(ROOT_DIRECTORY, path.dirname(mapPath));

    return sources.map((source) => path.resolve('/', mapDirectory, source));
  });
}

function checkSources(build: Build): void {
  assertProductionSources(build);
  console.log(`${build.name}: ${build.sourcePaths.length} sources, none from dev/ or tests`);
}

/** As in Gradle's release build, Hermes has moved the debug information into the source map. */
function checkAndroidBundleSize(bundleDirectory: string): void {
  if (!hasHermesCompiler) {
    console.log('Android Hermes bundle: not measured, since Arm Linux has no Hermes compiler');
    return;
  }

  const [bundlePath] = listFiles(bundleDirectory, '.hbc');
  const sizeBytes = statSync(bundlePath).size;
  console.log(`Android Hermes bundle: ${(sizeBytes / 1_000_000).toFixed(2)} MB`);

  if (sizeBytes > MAX_ANDROID_BUNDLE_BYTES) {
    throw new Error(`Android bundle sizeBytes=${sizeBytes} exceeds ${MAX_ANDROID_BUNDLE_BYTES}`);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dinbahi-builds-'));
const bundlesDirectory = path.join(outputDirectory, '_expo/static/js');

try {
  exportApp(outputDirectory);

  checkSources({
    name: 'server',
    entryPath: '/server/src/main.ts',
    sourcePaths: readSourcePaths(path.join(ROOT_DIRECTORY, 'server/dist')),
  });
  for (const [name, entryPath] of Object.entries(APP_ENTRY_PATHS)) {
    const sourcePaths = readSourcePaths(path.join(bundlesDirectory, name));
    checkSources({ name, entryPath, sourcePaths });
  }
  checkAndroidBundleSize(path.join(bundlesDirectory, 'android'));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
