import { describe, expect, it } from "vitest";

import { isValidEmail } from "./email.js";

describe("isValidEmail", () => {
  it.each([
    [true, "first.last+wifi@mail.example.com"],
    [false, "user@localhost"],
    [false, "user@example.com\n"],
    [false, "user@-example.com"],
    [false, "two words@example.com"],
    [false, `${"x".repeat(243)}@example.com`],
  ])("returns %s for %j", (expected, email) => {
    expect(isValidEmail(email)).toBe(expected);
  });
});
