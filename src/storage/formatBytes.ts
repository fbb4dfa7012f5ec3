const BYTES_PER_MEGABYTE = 1_000_000;

/** Uses decimal units, as the phone's own storage settings do. */
export function formatBytes(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  if (Math.round(megabytes) >= 1000) {
    return `${(megabytes / 1000).toFixed(1)}\u00A0GB`;
  }
  const digitCount = byteCount > 0 && megabytes < 10 ? 1 : 0;
  return `${megabytes.toFixed(digitCount)}\u00A0MB`;
}
