import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseCoordinate, parseInteger } from "./numbers.js";

describe("parseInteger", () => {
  it.each([
    ["0", 0],
    ["007", 7],
    ["4509715660", 4509715660],
    ["4509715660.0", 4509715660],
    ["4,509,715,660", 4509715660],
    ["4,509,715,660.00", 4509715660],
    ["4.509.715.660", 4509715660],
    ["4\u00a0509\u00a0715\u00a0660", 4509715660],
    ["5.000.000", 5000000],
  ])("reads %s as %d", (text, expected) => {
    expect(parseInteger(text)).toBe(expected);
  });

  it.each([
    ["3.46E+10", "scientific notation"],
    ["3,46E+10", "scientific notation"],
    ["5e+09", "scientific notation"],
    ["4.200", "ambiguous"],
    ["5,000", "ambiguous"],
    ["4.2", "not a non-negative integer"],
    ["-1", "not a non-negative integer"],
    ["5 GB", "not a non-negative integer"],
    ["1,23,456", "not a non-negative integer"],
    ["9007199254740993", "exceeds 9007199254740991"],
  ])("refuses %s: %s", (text, expectedCause) => {
    expect(() => parseInteger(text)).toThrow(expectedCause);
  });

  it("reads any integer from one million as any locale groups it", () => {
    const integers = fc.integer({ min: 1e6, max: 1e15 });
    const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "sv-SE", "de-CH");

    fc.assert(
      fc.property(integers, locales, (value, locale) => {
        expect(parseInteger(value.toLocaleString(locale))).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

describe("parseCoordinate", () => {
  it.each([
    ["57.7089", 57.7089],
    ["57,7089", 57.7089],
    ["-3.7", -3.7],
    ["\u22123,7", -3.7],
    ["-.5", -0.5],
    ["90", 90],
    ["5e-05", 0.00005],
    ["5.77089E+01", 57.7089],
  ])("reads %s as %d", (text, expected) => {
    expect(parseCoordinate(text, 90)).toBe(expected);
  });

  it.each([
    ["90.1", "outside the range -90 to 90"],
    ["577.089", "outside the range -90 to 90"],
    ["5.77E+01", "rounded by scientific notation"],
    ["57.708.900", "not a number of decimal degrees"],
    ["57°42'N", "not a number of decimal degrees"],
    ["NaN", "not a number of decimal degrees"],
    ["-", "not a number of decimal degrees"],
  ])("refuses %s: %s", (text, expectedCause) => {
    expect(() => parseCoordinate(text, 90)).toThrow(expectedCause);
  });
});
