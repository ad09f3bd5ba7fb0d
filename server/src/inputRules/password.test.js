import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { findPasswordViolation } from "./password.js";

describe("findPasswordViolation", () => {
  it.each(["abc12345", "пароль-٣", ' a1 "&%{x} ', `a1${"x".repeat(62)}`, `a1${"😀".repeat(59)}`])(
    "accepts %s",
    (password) => {
      expect(findPasswordViolation(password, "current-1")).toBeNull();
    },
  );

  it.each([
    ["abc1234", "must have 8 to 64 characters"],
    ["a1😀😀😀", "must have 8 to 64 characters"],
    [`a1${"x".repeat(63)}`, "must have 8 to 64 characters"],
    [`a1${"😀".repeat(60)}`, "must have at most 240 UTF-8 bytes"],
    ["abc12345\n", "must not contain control characters or invalid code points"],
    ["abc12345\ud800", "must not contain control characters or invalid code points"],
    ["12345678", "must contain a letter and a digit"],
    ["abcdefg½", "must contain a letter and a digit"],
    ["current-1", "must differ from currentPassword"],
  ])("reports that %j %s", (password, expectedViolation) => {
    expect(findPasswordViolation(password, "current-1").description).toBe(expectedViolation);
  });

  it("accepts any printable ASCII between a letter and a digit", () => {
    const property = fc.property(
      fc.string({ minLength: 6, maxLength: 62, size: "max" }),
      (text) => {
        expect(findPasswordViolation(`a${text}1`, "current-1")).toBeNull();
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
