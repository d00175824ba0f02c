const BYTES_PER_KB = 1024;

/** Formats as `240 KB` or `2.4 MB`. Hindi uses the same units. */
export function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);

  return sizeKb < BYTES_PER_KB
    ? `${sizeKb} KB`
    : `${Number((sizeKb / BYTES_PER_KB).toFixed(1))} MB`;
}
