import { existsSync } from "node:fs";
import { mkdir, rename } from "node:fs/promises";
import path from "node:path";
import { copyDatabase, withConnection } from "./copyDatabase.js";

/**
 * Writes a consistent copy of the database, which the server may be using, to a new file.
 * @param {{ databasePath: string, outputPath: string, onProgress?: (fraction: number) => void }} options
 */
export async function backupDatabase({ databasePath, outputPath, onProgress }) {
  if (!existsSync(databasePath)) throw new Error(`DATABASE_PATH ${databasePath} does not exist.`);
  if (existsSync(outputPath)) {
    throw new Error(`${outputPath} already exists; a backup never overwrites a file.`);
  }
  await mkdir(path.dirname(outputPath), { recursive: true });

  const copyOptions = { sourcePath: databasePath, destinationPath: outputPath, onProgress };
  await copyDatabase(copyOptions, async (temporaryPath) => {
    // Unlike WAL mode, this needs no further files, so the backup can be read from read-only media.
    await withConnection(temporaryPath, (copy) => copy.pragma("journal_mode = DELETE"));
    await rename(temporaryPath, outputPath);
  });
}
