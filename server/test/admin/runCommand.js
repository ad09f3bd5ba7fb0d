import { execFile } from "node:child_process";

/** Runs a program to its end. Rejects only if it cannot be started or is killed. */
export function runCommand(command, commandArguments, options = {}) {
  return new Promise((resolve, reject) => {
    execFile(command, commandArguments, options, (error, stdout, stderr) => {
      if (error && typeof error.code !== "number") reject(error);
      else resolve({ exitCode: error?.code ?? 0, stdout, stderr });
    });
  });
}
