import {
  validateEmail,
  validateIdentifier,
  validateMessageBody,
  validateNewPassword,
  validatePasswordConfirmation,
  validateRequired,
} from "./validation";

it("accepts a password of spaces as present", () => {
  expect(validateRequired("  ")).toBeUndefined();
});

it.each([
  [" some.customer ", undefined],
  ["   ", "required"],
  ["x".repeat(65), "identifierTooLong"],
])("validates the identifier %p as %p", (value, expected) => {
  expect(validateIdentifier(value)).toBe(expected);
});

it.each([
  [" first.last+wifi@mail.example.com ", undefined],
  ["", "required"],
  ["name@example", "email"],
  ["a@example.com, b@example.com", "email"],
  ["a@example.com\nBcc: b@example.com", "email"],
  [`${"x".repeat(243)}@example.com`, "email"],
])("validates the email %p as %p", (value, expected) => {
  expect(validateEmail(value)).toBe(expected);
});

it.each([
  ["9 characters", "123456789", "messageTooShort"],
  ["9 characters and padding", "  123456789  ", "messageTooShort"],
  ["10 characters", "1234567890", undefined],
  ["2000 emoji", "📶".repeat(2000), undefined],
  ["2001 characters", "x".repeat(2001), "messageTooLong"],
])("validates a message of %s", (_description, value, expected) => {
  expect(validateMessageBody(value)).toBe(expected);
});

it.each([
  ["abc12345", undefined],
  ["", "required"],
  ["abc1234", "newPassword.hasValidLength"],
  [`a1${"📶".repeat(60)}`, "newPassword.fitsByteLimit"],
  ["abc\t12345", "newPassword.isPrintable"],
  ["abcdefgh", "newPassword.hasLetterAndDigit"],
  ["current123", "newPassword.isDifferent"],
])("validates the new password %p as %p", (newPassword, expected) => {
  expect(validateNewPassword(newPassword, { currentPassword: "current123" })).toBe(expected);
});

it.each([
  ["abc12345", undefined],
  ["abc12345 ", "passwordMismatch"],
])("validates the confirmation %p as %p", (confirmation, expected) => {
  expect(validatePasswordConfirmation(confirmation, { newPassword: "abc12345" })).toBe(expected);
});
