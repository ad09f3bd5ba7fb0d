import { writeFileSync } from "node:fs";
import path from "node:path";
import { onTestFinished } from "vitest";
import { openDatabase } from "../../src/database/openDatabase.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

export async function openTestDatabase(databasePath) {
  const database = await openDatabase(
    databasePath ?? path.join(createTemporaryDirectory(), "test.sqlite"),
  );
  onTestFinished(() => database.close());
  return database;
}

/** Writes a string, a Buffer or an array of lines to a temporary file and returns its path. */
export function writeInputFile(content) {
  const filePath = path.join(createTemporaryDirectory(), "input.csv");
  writeFileSync(filePath, Array.isArray(content) ? `${content.join("\n")}\n` : content);
  return filePath;
}

/** Returns a query's rows as arrays of values. */
export const selectRows = (database, sql) => database.prepare(sql).raw().all();

export const generateLines = (length, buildLine) =>
  Array.from({ length }, (_, index) => buildLine(index));
