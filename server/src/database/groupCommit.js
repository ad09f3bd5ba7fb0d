const LOCK_RETRY_INTERVAL_MS = 2;

/** True if another connection held a lock. Includes extended codes such as SQLITE_BUSY_SNAPSHOT. */
export function isLockError(error) {
  return String(error.code).startsWith("SQLITE_BUSY");
}

/**
 * Returns `commit(operation)`, through which requests and jobs write. All operations of one
 * event-loop iteration share a transaction, and so one fsync. Each promise settles after the commit,
 * and an operation that throws is rolled back alone. While an import holds the write lock,
 * operations wait for up to the connection's busy timeout without blocking the event loop.
 * @param {import("better-sqlite3").Database} database
 * @returns {<T>(operation: () => T) => Promise<T>}
 */
export function createGroupCommit(database) {
  const busyTimeoutMs = database.pragma("busy_timeout", { simple: true });
  const runInSavepoint = database.transaction((operation) => operation());
  const pendingEntries = [];

  const runBatch = database.transaction(() => {
    for (const entry of pendingEntries) {
      try {
        entry.result = runInSavepoint(entry.operation);
      } catch (error) {
        // Errors such as SQLITE_FULL roll back the whole transaction.
        if (!database.inTransaction) throw error;
        entry.reject(error);
      }
    }
  });

  // SQLite's own busy handler would sleep on this thread.
  function runBatchWithoutWaiting() {
    database.exec("PRAGMA busy_timeout = 0");
    try {
      runBatch.immediate();
    } finally {
      database.exec(`PRAGMA busy_timeout = ${busyTimeoutMs}`);
    }
  }

  function flushEntries(deadline) {
    try {
      runBatchWithoutWaiting();
      for (const entry of pendingEntries.splice(0)) entry.resolve(entry.result);
    } catch (error) {
      if (isLockError(error) && performance.now() < deadline) {
        setTimeout(flushEntries, LOCK_RETRY_INTERVAL_MS, deadline);
      } else {
        for (const entry of pendingEntries.splice(0)) entry.reject(error);
      }
    }
  }

  return (operation) =>
    new Promise((resolve, reject) => {
      if (pendingEntries.length === 0) {
        setImmediate(flushEntries, performance.now() + busyTimeoutMs);
      }
      pendingEntries.push({ operation, resolve, reject });
    });
}
