import { existsSync, renameSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { openDatabase } from "../../database/openDatabase.js";
import { copyDatabase, withConnection } from "./copyDatabase.js";

const isCorruptionError = (error) => /^SQLITE_(NOTADB|CORRUPT)/.test(error.code);

function assertValidBackup(backup) {
  const tableNames = backup.prepare("SELECT name FROM sqlite_schema").pluck().all();
  if (!tableNames.includes("schema_version") || !tableNames.includes("customers")) {
    throw new Error("the file is not a Veranda database");
  }
  const result = backup.pragma("quick_check(1)", { simple: true });
  if (result !== "ok") throw new Error(`the file is corrupt: ${result}`);
}

async function assertNotInUse(databasePath) {
  if (!existsSync(databasePath)) return;
  try {
    // Every open connection to a WAL database holds a shared lock, even while it is idle.
    await withConnection(databasePath, (database) =>
      database.exec("PRAGMA busy_timeout = 0; PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE"),
    );
  } catch (error) {
    if (error.code === "SQLITE_BUSY") {
      throw new Error(`${databasePath} is in use. Stop the server and any import first.`);
    }
    // A corrupt database is the usual reason for a restore.
    if (!isCorruptionError(error)) throw error;
  }
}

// The backup contains sessions revoked since, and phones hold cursors ahead of its change feed.
async function invalidateClientState(databasePath) {
  const database = await openDatabase(databasePath);
  try {
    // No table refers to sessions. Without the checks, SQLite truncates instead of deleting each row.
    database.pragma("foreign_keys = OFF");
    database.exec("DELETE FROM sessions; REPLACE INTO access_point_feed (id) VALUES (1)");
  } finally {
    database.close();
  }
}

/** Also renames the WAL file, which SQLite would otherwise replay into the restored database. */
function archiveDatabase(databasePath) {
  const timestamp = new Date().toISOString().replace(/[-:.]/g, "");
  const archivePath = `${databasePath}.before-restore-${timestamp}`;
  const suffixes = ["", "-wal", "-shm"].filter((suffix) => existsSync(databasePath + suffix));
  for (const suffix of suffixes) renameSync(databasePath + suffix, archivePath + suffix);
  return suffixes.includes("") ? archivePath : null;
}

/**
 * Replaces the database, which no process may have open, with a backup.
 * @param {{ databasePath: string, backupPath: string, onProgress?: (fraction: number) => void }} options
 * @returns {Promise<{ archivePath: string | null }>} Where the replaced database is kept.
 */
export async function restoreDatabase({ databasePath, backupPath, onProgress }) {
  await assertNotInUse(databasePath);
  await mkdir(path.dirname(databasePath), { recursive: true });

  const copyOptions = { sourcePath: backupPath, destinationPath: databasePath, onProgress };
  return copyDatabase(copyOptions, async (temporaryPath) => {
    // The check reads pages in random order, and the copy is in the page cache.
    await withConnection(temporaryPath, assertValidBackup);
    await invalidateClientState(temporaryPath);
    // A service manager may have started the server during the copy.
    await assertNotInUse(databasePath);
    const archivePath = archiveDatabase(databasePath);
    renameSync(temporaryPath, databasePath);
    return { archivePath };
  }).catch((cause) => {
    throw new Error(`${backupPath} was not restored: ${cause.message}`, { cause });
  });
}
