import { describe, expect, it } from "vitest";
import {
  parseCustomerId,
  parseEmail,
  parseMsisdn,
  parseNationalId,
  parsePassword,
} from "./identifiers.js";

describe("parseCustomerId", () => {
  it.each(["000123", "C-1001", "12E4", "12.345.678-0", "2026/17"])("keeps %s", (text) => {
    expect(parseCustomerId(text)).toBe(text);
  });

  it.each([
    ["3.46E+10", "scientific notation"],
    ["12345.0", "formatted as a decimal number"],
    ["1,234,567", "contain only"],
    ["---", "must start with a letter or digit"],
    ["1".repeat(65), "longer than 64 characters"],
  ])("refuses %s: %s", (text, expectedCause) => {
    expect(() => parseCustomerId(text)).toThrow(expectedCause);
  });
});

describe("parseNationalId", () => {
  it.each(["n/a", "unknown"])("refuses the placeholder %s", (text) => {
    expect(() => parseNationalId(text)).toThrow("has no digit");
  });
});

describe("parseMsisdn", () => {
  it.each([
    "46701740605",
    "+46701740605",
    "0046 70 174 06 05",
    "+46 (0)70-174 06 05",
    "(+46) 70.174.06.05",
  ])("reads %s as 46701740605", (text) => {
    expect(parseMsisdn(text)).toBe("46701740605");
  });

  it.each([
    ["070-174 06 05", "country code"],
    ["+46", "country code"],
    ["4670174060512345", "country code"],
    ["4.67E+10", "scientific notation"],
    ["46701740605.0", "formatted as a decimal number"],
  ])("refuses %s: %s", (text, expectedCause) => {
    expect(() => parseMsisdn(text)).toThrow(expectedCause);
  });
});

describe("parseEmail", () => {
  it.each(["customer", "a@example.com, b@example.com", "a@example.com\nBcc: b@example.com"])(
    "refuses %j",
    (text) => {
      expect(() => parseEmail(text)).toThrow("is not a single email address");
    },
  );
});

describe("parsePassword", () => {
  it.each([
    ["over 240 bytes", "é".repeat(121), "longer than 240 bytes"],
    ["a line break", "first\nsecond", "control character"],
    ["only spaces", "  ", "is required"],
    ["a spreadsheet's exponent", "1.23457E+11", "scientific notation"],
  ])("refuses a password with %s", (_description, text, expectedCause) => {
    expect(() => parsePassword(text)).toThrow(expectedCause);
  });
});
