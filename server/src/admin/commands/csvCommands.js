import { openDatabase } from "../../database/openDatabase.js";
import { importAccessPoints } from "../imports/importAccessPoints.js";
import { importAccounts } from "../imports/importAccounts.js";
import { importCustomers } from "../imports/importCustomers.js";
import { importFaq } from "../imports/importFaq.js";
import { importMobileUsage } from "../imports/importMobileUsage.js";
import { acquireImportLock } from "./acquireImportLock.js";
import { formatCounts } from "./formatCounts.js";
import { getRequiredVariable, resolveInputFile } from "./inputs.js";
import { withProgressBar } from "./withProgressBar.js";

// Holds one index of a million rows, which validation probes in random order.
const CACHE_KIBIBYTES = 48 * 1024;

/** @param {import("../imports/staging.js").ImportSummary} summary */
function printSummary(summary, { dryRun }) {
  const counts = formatCounts({
    added: summary.addedCount,
    changed: summary.changedCount,
    removed: summary.removedCount,
    unchanged: summary.unchangedCount,
  });
  console.log(dryRun ? `Dry run, nothing written: ${counts}.` : `Imported: ${counts}.`);
  for (const warning of summary.warnings) console.log(warning);
}

async function runImport(commandName, importFile, filePath, options) {
  const databasePath = getRequiredVariable("DATABASE_PATH");
  const database = await openDatabase(databasePath);
  try {
    for (const schema of ["main", "temp"]) {
      database.pragma(`${schema}.cache_size = -${CACHE_KIBIBYTES}`);
    }
    const releaseLock = acquireImportLock(databasePath, commandName);
    const summary = await withProgressBar((onProgress) =>
      importFile(database, filePath, { ...options, onProgress }),
    ).finally(releaseLock);
    printSummary(summary, options);
  } finally {
    database.close();
  }
}

/** @param {import("commander").Command} program */
export function addCsvCommands(program) {
  const addImport = (name, importFile, description) =>
    program
      .command(name)
      .description(description)
      .argument("<file>", "CSV file; docs/imports.md lists its columns", resolveInputFile)
      .option("--dry-run", "validate the file and print the summary without writing")
      .action((filePath, options) => runImport(name, importFile, filePath, options));

  addImport("import-customers", importCustomers, "add or update customers");
  addImport("import-accounts", importAccounts, "migrate existing credentials");
  addImport("import-mobile-usage", importMobileUsage, "add or update monthly mobile usage");
  addImport("import-access-points", importAccessPoints, "replace the access point list").option(
    "--force",
    "allow removing more than half of the access points",
  );
  addImport("import-faq", importFaq, "replace the FAQ");
}
