import { open, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import Database from "better-sqlite3";

const PAGES_PER_STEP = 4096;

/**
 * Copies a consistent snapshot to a private file beside `destinationPath` and passes that file to
 * `publishCopy`, which renames it. After a failure no partial file remains.
 * @param {{ sourcePath: string, destinationPath: string, onProgress?: (fraction: number) => void }} options
 * @param {(temporaryPath: string) => Promise<T>} publishCopy
 * @returns {Promise<T>}
 * @template T
 */
export async function copyDatabase({ sourcePath, destinationPath, onProgress }, publishCopy) {
  const temporaryPath = `${destinationPath}.${process.pid}.tmp`;
  try {
    await writeFile(temporaryPath, "", { mode: 0o600 });
    await writeSnapshot(sourcePath, temporaryPath, onProgress);
    const result = await publishCopy(temporaryPath);
    await syncDirectory(path.dirname(destinationPath));
    return result;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Runs `callback` on an existing database file without migrating it. */
export async function withConnection(databasePath, callback) {
  const database = new Database(databasePath, { fileMustExist: true });
  try {
    return await callback(database);
  } finally {
    database.close();
  }
}

function writeSnapshot(sourcePath, outputPath, onProgress) {
  return withConnection(sourcePath, async (source) => {
    // Without an open read transaction, every commit of the server would restart the copy.
    source.exec("BEGIN; SELECT count(*) FROM sqlite_schema");
    await source.backup(outputPath, {
      progress({ totalPages, remainingPages }) {
        onProgress?.(1 - remainingPages / totalPages);
        return PAGES_PER_STEP;
      },
    });
  });
}

/** Makes a rename in `directory` survive a power failure. Windows has no such operation. */
async function syncDirectory(directory) {
  if (process.platform === "win32") return;
  const handle = await open(directory, "r");
  await handle.sync().finally(() => handle.close());
}
