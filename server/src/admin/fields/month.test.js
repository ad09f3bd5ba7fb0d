import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseMonth } from "./month.js";

describe("parseMonth", () => {
  it.each([
    "2026-03",
    "2026/3",
    "202603",
    "03/2026",
    "3.2026",
    "Mar 2026",
    "MARCH 2026",
    "mar-2026",
    "2026-03-01",
    "20260301",
    "2026-03-01 00:00:00",
    "2026-03-01T00:00:00Z",
    "31/03/2026",
    "3/31/2026",
    "03/03/2026",
    "1 March 2026",
    "March 1, 2026",
  ])("reads %s as 2026-03", (text) => {
    expect(parseMonth(text)).toBe("2026-03");
  });

  it.each([
    ["01/03/2026", "is ambiguous: 2026-01 or 2026-03"],
    ["2026.1", "is ambiguous: 2026-01 or 2026-10"],
    ["Mar-26", "not a month with a four-digit year"],
    ["03/26", "not a month with a four-digit year"],
    ["2026-13", "not a month"],
    ["46082", "not a month"],
    ["2026-02-28T23:00:00Z", "not a month"],
  ])("refuses %s: %s", (text, expectedCause) => {
    expect(() => parseMonth(text)).toThrow(expectedCause);
  });

  it("reads any date after the 12th in either day and month order", () => {
    const days = fc.integer({ min: 13, max: 28 });
    const months = fc.integer({ min: 1, max: 12 }).map((month) => String(month).padStart(2, "0"));

    fc.assert(
      fc.property(days, months, (day, month) => {
        expect(parseMonth(`${day}/${month}/2026`)).toBe(`2026-${month}`);
        expect(parseMonth(`${month}/${day}/2026`)).toBe(`2026-${month}`);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
