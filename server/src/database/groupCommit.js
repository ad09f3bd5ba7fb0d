/**
 * Returns `commit(operation)`. All operations of one event-loop iteration share a transaction, and
 * so one fsync. Each promise settles after the commit; an operation that throws is rolled back alone.
 * @param {import("better-sqlite3").Database} database
 * @returns {<T>(operation: () => T) => Promise<T>}
 */
export function createGroupCommit(database) {
  const pendingEntries = [];
  const runInSavepoint = database.transaction((operation) => operation());

  const runBatch = database.transaction((entries) => {
    for (const entry of entries) {
      try {
        entry.result = runInSavepoint(entry.operation);
      } catch (error) {
        // Errors such as SQLITE_FULL roll back the whole transaction.
        if (!database.inTransaction) throw error;
        entry.reject(error);
      }
    }
  });

  function flushEntries() {
    const entries = pendingEntries.splice(0);
    try {
      runBatch.immediate(entries);
      for (const entry of entries) entry.resolve(entry.result);
    } catch (error) {
      for (const entry of entries) entry.reject(error);
    }
  }

  return (operation) =>
    new Promise((resolve, reject) => {
      if (pendingEntries.length === 0) setImmediate(flushEntries);
      pendingEntries.push({ operation, resolve, reject });
    });
}
