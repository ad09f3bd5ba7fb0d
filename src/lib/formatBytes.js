const BYTES_PER_MB = 1024 ** 2;
const BYTES_PER_GB = 1024 ** 3;

/**
 * Splits a byte count into its displayed amount and binary unit.
 *
 * @param {number} byteCount
 * @returns {{ amount: string, unit: "MB" | "GB" }}
 */
export function formatBytesToParts(byteCount) {
  if (byteCount > 0 && byteCount < BYTES_PER_MB) return { amount: "<1", unit: "MB" };

  const megabytes = Math.round(byteCount / BYTES_PER_MB);
  if (megabytes < 1024) return { amount: String(megabytes), unit: "MB" };

  return { amount: (byteCount / BYTES_PER_GB).toFixed(1), unit: "GB" };
}

/** @param {number} byteCount */
export function formatBytes(byteCount) {
  const { amount, unit } = formatBytesToParts(byteCount);
  return `${amount} ${unit}`;
}
