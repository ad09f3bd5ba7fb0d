import { readGraphFile, writeGraphFile } from "../../../server/src/routing/graph/graphFile.js";
import { buildGraphFromWays } from "../../../server/test/routing/streetNetwork.js";
import { generateAccessPoints } from "./accessPoints.js";
import { readGothenburgWays } from "./gothenburgWays.js";
import { buildMapStreets } from "./mapStreets.js";

/**
 * Writes Gothenburg's walk graph to `walkGraphPath` unless a readable graph is there, and returns
 * the fixture access points and the streets for the preview's map.
 */
export async function prepareStreetFixtures({ walkGraphPath }) {
  const ways = await readGothenburgWays();
  const graph = await readGraphFile(walkGraphPath).catch(async () => {
    const builtGraph = await buildGraphFromWays(ways);
    await writeGraphFile(walkGraphPath, builtGraph);
    return builtGraph;
  });
  return { accessPoints: generateAccessPoints(ways, graph), streets: buildMapStreets(ways) };
}
