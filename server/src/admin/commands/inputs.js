import { statSync } from "node:fs";
import path from "node:path";
import { env } from "node:process";

export function getRequiredVariable(name) {
  const value = env[name];
  if (!value) throw new Error(`${name} is not set. Set it in server/.env or the environment.`);
  return value;
}

/** Resolves a path against the caller's directory; `npm run` changes the process's to server/. */
export function resolvePath(argument) {
  const { npm_lifecycle_event: scriptName, INIT_CWD: callerDirectory } = env;
  return scriptName === "admin" && callerDirectory
    ? path.resolve(callerDirectory, argument)
    : path.resolve(argument);
}

export function resolveInputFile(argument) {
  const filePath = resolvePath(argument);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${filePath} does not exist.`);
  if (!stats.isFile()) throw new Error(`${filePath} is not a regular file.`);
  return filePath;
}
