import path from "node:path";

import Postgrator from "postgrator";

// glob patterns use forward slashes on every platform.
const MIGRATION_PATTERN = path
  .join(import.meta.dirname, "../../migrations/*.sql")
  .replaceAll(path.sep, "/");

/**
 * Applies pending migrations in one transaction. Throws if a newer release wrote the database.
 * @param {import("better-sqlite3").Database} database
 */
export async function applyMigrations(database) {
  const postgrator = new Postgrator({
    driver: "sqlite3",
    migrationPattern: MIGRATION_PATTERN,
    schemaTable: "schema_version",
    newline: "LF",
    execQuery: async (sql) => ({ rows: runQuery(database, sql) }),
    execSqlScript: async (sql) => database.exec(sql),
  });

  const databaseVersion = await postgrator.getDatabaseVersion();
  const latestVersion = await postgrator.getMaxVersion();
  if (databaseVersion === latestVersion) return;
  if (databaseVersion > latestVersion) {
    throw new Error(
      `${database.name} has schema version ${databaseVersion}, written by a newer release; ` +
        `this release supports up to ${latestVersion}. Upgrade the server or restore a backup.`,
    );
  }

  // IMMEDIATE serialises a server and an admin command that start at the same time.
  database.exec("BEGIN IMMEDIATE");
  try {
    await postgrator.migrate();
    database.exec("COMMIT");
  } finally {
    if (database.inTransaction) database.exec("ROLLBACK");
  }
}

function runQuery(database, sql) {
  const statement = database.prepare(sql);
  if (statement.reader) return statement.all();
  statement.run();
  return [];
}
