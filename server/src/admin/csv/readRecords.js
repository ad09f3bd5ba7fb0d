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
 * @typedef {object} CsvRecord
 * @property {string[]} fields
 * @property {number} line Where the record starts.
 * @property {string} sourceText The unparsed chunk that contains the record.
 */

/**
 * Streams the records of a CSV file.
 * @param {string} filePath
 * @param {object} options
 * @param {string} options.delimiter
 * @param {(record: CsvRecord) => void} options.onRecord
 * @param {(fraction: number) => void} [options.onProgress]
 */
export async function readRecords(filePath, { delimiter, onRecord, onProgress }) {
  const input = Readable.from(readTextChunks(filePath, onProgress));
  let line = 1;
  let sourceText = "";
  let parsedLength = 0;
  input.on("data", (text) => {
    sourceText += text;
  });

  function handleChunk({ data: records, errors: [quoteError], meta }) {
    records.forEach((fields, index) => {
      if (index === quoteError?.row) {
        throw new InvalidFileError([{ line, cause: QUOTE_ERROR_CAUSES[quoteError.code] }]);
      }
      onRecord({ fields, line, sourceText });
      line += fields.reduce((count, field) => count + countLineBreaks(field), 1);
    });
    sourceText = sourceText.slice(meta.cursor - parsedLength);
    parsedLength = meta.cursor;
    if (sourceText.length > MAX_RECORD_LENGTH) {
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
