import Database from "better-sqlite3";

/**
 * Prevents two runs of one import, each of which would validate against rows that the other then
 * changes. The lock is SQLite's, on an empty file, so the system releases it if the process dies.
 * @returns {() => void} Releases the lock.
 */
export function acquireImportLock(databasePath, commandName) {
  const lock = new Database(`${databasePath}.${commandName}.lock`, { timeout: 0 });
  try {
    lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    if (error.code !== "SQLITE_BUSY") throw error;
    throw new Error(`Another ${commandName} is running on ${databasePath}; nothing was changed.`);
  }
  return () => lock.close();
}
