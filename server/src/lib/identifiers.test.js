import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { normalizeCustomerRef, normalizeUsername, parseMacAddress } from "./identifiers.js";

describe("normalizeUsername", () => {
  it("composes accents, so that keyboards agree", () => {
    expect(normalizeUsername(" CAFE\u0301 ")).toBe("caf\u00e9");
  });
});

describe("normalizeCustomerRef", () => {
  it("ignores any separators and keeps leading zeros", () => {
    const separators = fc.string({ unit: fc.constantFrom(" ", "\u00a0", ".", "-", "–") });
    const property = fc.property(separators, (separator) => {
      expect(normalizeCustomerRef(["", "00", "c", "42", ""].join(separator))).toBe("00C42");
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("parseMacAddress", () => {
  it.each(["da-a1-19-5e-7c-42", "DA:A1:19:5E:7C:42", "daa1.195e.7c42", "daa1195e7c42"])(
    "parses %s",
    (text) => {
      expect(parseMacAddress(text)).toBe("DA:A1:19:5E:7C:42");
    },
  );

  it.each(["", "da-a1-19", "192.0.2.1", "zz-a1-19-5e-7c-42"])("returns null for %j", (text) => {
    expect(parseMacAddress(text)).toBeNull();
  });
});
