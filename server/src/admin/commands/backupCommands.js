import { backupDatabase } from "../backup/backupDatabase.js";
import { restoreDatabase } from "../backup/restoreDatabase.js";
import { getRequiredVariable, resolveInputFile, resolvePath } from "./inputs.js";
import { withProgressBar } from "./withProgressBar.js";

function runCopy(copy, options) {
  const databasePath = getRequiredVariable("DATABASE_PATH");
  return withProgressBar((onProgress) =>
    copy({ ...options, databasePath, onProgress: (fraction) => onProgress("Copying", fraction) }),
  );
}

/** @param {import("commander").Command} program */
export function addBackupCommands(program) {
  program
    .command("backup-database")
    .description("copy the live database")
    .argument("<file>", "output path, which must not exist", resolvePath)
    .action(async (outputPath) => {
      await runCopy(backupDatabase, { outputPath });
      console.log(`Backup written to ${outputPath}.`);
    });

  program
    .command("restore-database")
    .description("restore a backup, with the server stopped")
    .argument("<file>", "file written by backup-database", resolveInputFile)
    .action(async (backupPath) => {
      const { archivePath } = await runCopy(restoreDatabase, { backupPath });
      console.log(`Restored ${backupPath}. All app sessions have ended.`);
      if (archivePath) console.log(`The replaced database is kept as ${archivePath}.`);
    });
}
