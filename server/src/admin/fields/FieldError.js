/** An invalid field. The message is a predicate; the CSV reader puts the value before it. */
export class FieldError extends Error {
  name = "FieldError";
}
