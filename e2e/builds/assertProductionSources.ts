const DEVELOPMENT_PATH = /^\/(dev|e2e|bench)\/|\/test\/|\.test\.\w+$/;

export interface Build {
  name: string;
  entryPath: string;
  /** Paths from the repository's root, such as `/app/index.tsx`. */
  sourcePaths: string[];
}

/** Throws if the build holds a file of `dev/` or of a test. */
export function assertProductionSources({ name, entryPath, sourcePaths }: Build): void {
  // An empty source map, or one with another path format, would pass the next check.
  if (!sourcePaths.includes(entryPath)) {
    throw new Error(`The source maps of build=${name} do not list entryPath=${entryPath}`);
  }

  const developmentPaths = sourcePaths.filter(
    (sourcePath) => DEVELOPMENT_PATH.test(sourcePath) && !sourcePath.includes('/node_modules/'),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`Found development files in build=${name}: ${developmentPaths.join(', ')}`);
  }
}
