import fc from "fast-check";

import { formatBytes, formatBytesToParts } from "./formatBytes";

const UNIT_SIZES = { MB: 1024 ** 2, GB: 1024 ** 3 };

it.each([
  [0, "0 MB"],
  [1, "<1 MB"],
  [1_048_575, "<1 MB"],
  [1_048_576, "1 MB"],
  [858_993_459, "819 MB"],
  [1_073_217_535, "1023 MB"],
  [1_073_217_536, "1.0 GB"],
  [1_500_000_000, "1.4 GB"],
  [2 ** 41, "2048.0 GB"],
])("formats %d bytes as %s", (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it("stays within 5% of any byte count of at least 10 MB", () => {
  const byteCounts = fc.integer({ min: 10 * 1024 ** 2, max: 2 ** 34 });

  fc.assert(
    fc.property(byteCounts, (byteCount) => {
      const { amount, unit } = formatBytesToParts(byteCount);
      expect(Math.abs(Number(amount) * UNIT_SIZES[unit] - byteCount)).toBeLessThan(
        0.05 * byteCount,
      );
    }),
    { seed: 1 },
  );
});
