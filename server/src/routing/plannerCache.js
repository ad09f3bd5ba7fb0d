import { statSync } from "node:fs";
import { readGraphFile } from "./graph/graphFile.js";
import { countEdges } from "./graph/walkGraph.js";
import { createPlanner } from "./planner.js";

// Synchronous because it takes microseconds, and the thread pool may be busy hashing passwords.
function readFileIdentity(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  return stats && `${stats.ino}:${stats.size}:${stats.ctimeMs}`;
}

/**
 * Holds the planner for the graph file at `graphPath`, and loads the file again when it changes.
 * If the file is removed or cannot be loaded, the previous planner stays in use.
 */
export function createPlannerCache({ graphPath, logger }) {
  let loadedIdentity;
  let plannerPromise = Promise.resolve(null);

  async function loadPlanner(previousPlanner) {
    try {
      const graph = await readGraphFile(graphPath);
      logger.info({ graphPath, edgeCount: countEdges(graph) }, "walk graph loaded");
      return createPlanner(graph);
    } catch (error) {
      logger.error({ err: error }, "walk graph failed to load");
      return previousPlanner;
    }
  }

  /** Resolves with the current planner, or with null while no graph has been loaded. */
  function getPlanner() {
    const identity = readFileIdentity(graphPath);
    if (identity && identity !== loadedIdentity) {
      loadedIdentity = identity;
      plannerPromise = plannerPromise.then(loadPlanner);
    }
    return plannerPromise;
  }

  return { getPlanner };
}
