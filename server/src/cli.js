import { Command } from "commander";
import { addBackupCommands } from "./admin/commands/backupCommands.js";
import { addCsvCommands } from "./admin/commands/csvCommands.js";
import { addOsmCommand } from "./admin/commands/osmCommand.js";

const program = new Command("npm run admin --")
  .description("Imports data into the Veranda server and backs it up.")
  .showHelpAfterError();

addCsvCommands(program);
addOsmCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // Only a programming error is clearer with its stack trace.
  const isProgrammingError = error instanceof TypeError || error instanceof ReferenceError;
  console.error(isProgrammingError ? error : error.message);
  process.exitCode = 1;
}
