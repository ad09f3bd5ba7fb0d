import { Readable } from "node:stream";
import Papa from "papaparse";
import { countLineBreaks, readTextChunks } from "./readText.js";
import { InvalidFileError } from "./validationErrors.js";

// Without a limit, one unclosed quote makes the parser buffer and rescan the rest of the file.
const MAX_RECORD_LENGTH = 1_000_000;

const QUOTE_ERROR_CAUSES = {
  MissingQuotes: "a quoted field has no closing quote",
  InvalidQuotes: 'text follows a closing quote; write a quote inside a quoted field as ""',
};

/**
 * Streams the records of a CSV file, each with the number of the line on which it starts.
 * @param {string} filePath
 * @param {object} options
 * @param {string} options.delimiter
 * @param {(fields: string[], line: number) => void} options.onRecord
 * @param {(fraction: number) => void} [options.onProgress]
 */
export async function readRecords(filePath, { delimiter, onRecord, onProgress }) {
  const input = Readable.from(readTextChunks(filePath, onProgress));
  let line = 1;
  let receivedLength = 0;
  input.on("data", (text) => {
    receivedLength += text.length;
  });

  function handleChunk({ data: records, errors: [quoteError], meta }) {
    records.forEach((fields, index) => {
      if (index === quoteError?.row) {
        throw new InvalidFileError([{ line, cause: QUOTE_ERROR_CAUSES[quoteError.code] }]);
      }
      onRecord(fields, line);
      line += fields.reduce((count, field) => count + countLineBreaks(field), 1);
    });
    if (receivedLength - meta.cursor > MAX_RECORD_LENGTH) {
      const cause = `the row exceeds ${MAX_RECORD_LENGTH} characters; check for an unclosed quote`;
      throw new InvalidFileError([{ line, cause }]);
    }
  }

  try {
    await new Promise((resolve, reject) => {
      // papaparse removes its own listener at the first error, while a read can still be pending.
      input.on("error", reject);
      Papa.parse(input, {
        delimiter,
        newline: "\n",
        chunk: handleChunk,
        complete: resolve,
        error: reject,
      });
    });
  } finally {
    input.destroy();
  }
}
