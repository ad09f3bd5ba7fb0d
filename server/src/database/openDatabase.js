import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { applyMigrations } from "./applyMigrations.js";

const BUSY_TIMEOUT_MS = 5000;

/**
 * Opens the SQLite file, creating it if necessary, and applies pending migrations.
 * @param {string} databasePath
 * @returns {Promise<import("better-sqlite3").Database>}
 */
export async function openDatabase(databasePath) {
  if (!existsSync(databasePath)) createPrivateFile(databasePath);
  const database = new Database(databasePath, { timeout: BUSY_TIMEOUT_MS });
  try {
    database.pragma("journal_mode = WAL");
    // WAL defaults to NORMAL, which can lose acknowledged commits on power failure.
    database.pragma("synchronous = FULL");
    database.pragma("foreign_keys = ON");
    await applyMigrations(database);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

function createPrivateFile(filePath) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  closeSync(openSync(filePath, "a", 0o600));
}
