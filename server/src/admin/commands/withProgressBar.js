import { SingleBar } from "cli-progress";

const STEP_COUNT = 1000;

/**
 * Runs `task` with a progress callback. The bar goes to stderr, and only if that is a terminal.
 * @param {(onProgress: (phase: string, fraction: number) => void) => Promise<T>} task
 * @returns {Promise<T>}
 * @template T
 */
export async function withProgressBar(task) {
  const bar = new SingleBar({
    format: "{phase} [{bar}] {percentage}% {duration_formatted}",
    clearOnComplete: true,
    // The default turns the terminal's line wrapping off, and Ctrl-C would leave it so.
    linewrap: true,
  });
  bar.start(STEP_COUNT, 0, { phase: "Starting" });
  try {
    return await task((phase, fraction) =>
      bar.update(Math.floor(fraction * STEP_COUNT), { phase }),
    );
  } finally {
    bar.stop();
  }
}
