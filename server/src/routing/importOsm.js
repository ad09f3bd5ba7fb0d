import { buildGraph } from "./graph/buildGraph.js";
import { writeGraphFile } from "./graph/graphFile.js";
import { countEdges, countVertices } from "./graph/walkGraph.js";
import { readPbfElements } from "./osm/pbfReader.js";
import { collectWalkNetwork } from "./osm/walkNetwork.js";

// The file is scanned twice; building and writing the graph take the remaining progress.
const PROGRESS_PER_SCAN = 0.4;

/**
 * Builds the walk graph of the .osm.pbf extract at `inputPath` and writes it to `outputPath`.
 * On any error the previous file at `outputPath` is unchanged.
 *
 * @param {object} options
 * @param {string} options.inputPath
 * @param {string} options.outputPath
 * @param {(fraction: number) => void} [options.onProgress] Receives values from 0 to 1.
 * @returns {Promise<{ wayCount: number, vertexCount: number, edgeCount: number }>}
 */
export async function importOsm({ inputPath, outputPath, onProgress = () => {} }) {
  let completedScanCount = 0;
  const network = await collectWalkNetwork(async (onElement) => {
    await readPbfElements(inputPath, onElement, (fraction) =>
      onProgress((completedScanCount + fraction) * PROGRESS_PER_SCAN),
    );
    completedScanCount++;
  });

  const graph = buildGraph(network);
  await writeGraphFile(outputPath, graph);
  onProgress(1);
  return {
    wayCount: network.ways.length,
    vertexCount: countVertices(graph),
    edgeCount: countEdges(graph),
  };
}
