import pino from "pino";

/** Writes JSON lines to standard output. */
export function createLogger({ logLevel }) {
  return pino({ level: logLevel });
}
