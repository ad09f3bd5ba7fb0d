import { describe, expect, it } from "vitest";
import { parseChoice, parseMultilineText, parseText } from "./text.js";

describe("parseText", () => {
  it("composes separately stored accents", () => {
    expect(parseText("Ja\u0308rntorget", 20)).toBe("J\u00e4rntorget");
  });

  it("replaces tabs, line breaks and no-break spaces with one space", () => {
    expect(parseText("North\u00a0gate\n\tstop", 20)).toBe("North gate stop");
  });

  it.each([
    ["x".repeat(21), "is longer than 20 characters"],
    ["Library\0", "contains a control character"],
    ["\u001b[31mLibrary", "contains a control character"],
    ["#N/A", "placeholder"],
    ["NULL", "placeholder"],
  ])("refuses %j: %s", (text, expectedCause) => {
    expect(() => parseText(text, 20)).toThrow(expectedCause);
  });
});

describe("parseMultilineText", () => {
  it("keeps paragraphs", () => {
    expect(parseMultilineText("First.\n\nSecond.", 20)).toBe("First.\n\nSecond.");
  });
});

describe("parseChoice", () => {
  it("ignores letter case", () => {
    expect(parseChoice("High", ["high", "medium"])).toBe("high");
  });

  it("lists the choices when the value is not among them", () => {
    expect(() => parseChoice("low", ["high", "medium"])).toThrow("is not one of: high, medium");
  });
});
