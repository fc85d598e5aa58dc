const BYTE_UNITS: readonly string[] = ["KB", "MB", "GB", "TB"];

/** "12,345" */
export function formatInteger(value: number): string {
  return value.toLocaleString("en-US");
}

/** "1 photo" or "1,200 photos" */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "1.2 MB", in decimal units as both platforms report storage. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex > 0 && value < 99.95 ? 1 : 0;
  return `${value.toFixed(fractionDigits)} ${BYTE_UNITS[unitIndex]}`;
}
