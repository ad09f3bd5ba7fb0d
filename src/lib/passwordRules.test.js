import { validateNewPassword, validatePasswordConfirmation } from "./passwordRules";

it.each([
  ["abc12345", undefined],
  ["lösenörd٣", undefined],
  [" a1      ", undefined],
  [`a${"1".repeat(63)}`, undefined],
  ["", "required"],
  ["abc1234", "passwordLength"],
  ["a1📶📶📶📶📶", "passwordLength"],
  [`a${"1".repeat(64)}`, "passwordLength"],
  ["abcdefgh", "passwordCharacters"],
  ["12345678", "passwordCharacters"],
  ["current123", "passwordIsNew"],
  [`a1${"📶".repeat(60)}`, "passwordByteCount"],
  ["abc\t12345", "passwordRefused"],
])("validates the new password %p as %p", (newPassword, expected) => {
  expect(validateNewPassword(newPassword, { currentPassword: "current123" })).toBe(expected);
});

it.each([
  ["abc12345", undefined],
  ["abc12345 ", "passwordMismatch"],
])("validates the confirmation %p as %p", (confirmation, expected) => {
  expect(validatePasswordConfirmation(confirmation, { newPassword: "abc12345" })).toBe(expected);
});
