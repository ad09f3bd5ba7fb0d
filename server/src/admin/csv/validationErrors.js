const MAX_ERROR_COUNT = 50;

/** @typedef {{ line: number, column?: string, cause: string }} RowError */

function formatRowError({ line, column, cause }) {
  return column ? `line ${line}, column ${column}: ${cause}` : `line ${line}: ${cause}`;
}

export class InvalidFileError extends Error {
  name = "InvalidFileError";

  /** @param {RowError[]} rowErrors */
  constructor(rowErrors) {
    const lines = rowErrors
      .toSorted((first, second) => first.line - second.line)
      .map(formatRowError);
    if (lines.length === MAX_ERROR_COUNT) {
      lines.push(`Validation stopped after ${MAX_ERROR_COUNT} errors.`);
    }
    super(["The file is invalid; nothing was changed.", ...lines].join("\n  "));
  }
}

/** Collects errors so that one run reports many. `add` throws once the limit is reached. */
export function createErrorCollector() {
  const rowErrors = [];

  function throwIfAny() {
    if (rowErrors.length > 0) throw new InvalidFileError(rowErrors);
  }

  /** @param {RowError} rowError */
  function add(rowError) {
    rowErrors.push(rowError);
    if (rowErrors.length === MAX_ERROR_COUNT) throwIfAny();
  }

  return { add, throwIfAny };
}
