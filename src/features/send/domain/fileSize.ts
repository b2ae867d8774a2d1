const BYTES_PER_KB = 1000;
const KB_PER_MB = 1000;

/** "86 KB" or "1.4 MB", with a no-break space. */
export function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);
  return sizeKb < KB_PER_MB ? `${sizeKb}\u00a0KB` : `${(sizeKb / KB_PER_MB).toFixed(1)}\u00a0MB`;
}
