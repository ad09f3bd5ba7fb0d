import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { InvalidFileError } from "./validationErrors.js";

export const CHUNK_BYTES = 64 * 1024;
const REPLACEMENT_CHARACTER = "\uFFFD";

export function countLineBreaks(text) {
  let count = 0;
  for (let index = text.indexOf("\n"); index !== -1; index = text.indexOf("\n", index + 1)) {
    count += 1;
  }
  return count;
}

function assertValidEncoding(text, firstLine) {
  const invalidIndex = text.indexOf(REPLACEMENT_CHARACTER);
  if (invalidIndex === -1) return;
  const line = firstLine + countLineBreaks(text.slice(0, invalidIndex));
  throw new InvalidFileError([
    { line, cause: 'the text is not UTF-8; save the file as "CSV UTF-8"' },
  ]);
}

/**
 * Yields a UTF-8 file in chunks, without a BOM and with every line ending as "\n".
 * @param {string} filePath
 * @param {(fraction: number) => void} [onProgress]
 */
export async function* readTextChunks(filePath, onProgress) {
  const { size } = await stat(filePath);
  const stream = createReadStream(filePath, { encoding: "utf8", highWaterMark: CHUNK_BYTES });
  let line = 1;
  let ignoredPrefix = "\uFEFF";
  for await (const chunk of stream) {
    const text = (chunk[0] === ignoredPrefix ? chunk.slice(1) : chunk).replace(/\r\n?/g, "\n");
    // A CRLF can span two chunks; its LF must not become a second line break.
    ignoredPrefix = chunk.endsWith("\r") ? "\n" : null;
    assertValidEncoding(text, line);
    line += countLineBreaks(text);
    yield text;
    onProgress?.(stream.bytesRead / size);
  }
}

export async function readFirstChunk(filePath) {
  for await (const chunk of readTextChunks(filePath)) return chunk;
  return "";
}
