import { findLowerBound } from "../lowerBound.js";
import { getWayKind, getWayName, isBlockingNode, isWalkableWay } from "./tagRules.js";

/**
 * @typedef {{ type: "node", id: number, lat: number, lon: number, tags?: object }
 *   | { type: "way", refs: number[], tags?: object }} OsmElement
 *
 * @typedef {object} NodeTable Parallel arrays, by node index.
 * @property {Float64Array} lats NaN for a node that the extract lacks.
 * @property {Float64Array} lngs
 * @property {Uint8Array} isBlocking
 *
 * @typedef {{ nodeIndexes: number[], name: string | null, kind: string }} Way
 * @typedef {{ nodes: NodeTable, ways: Way[] }} WalkNetwork
 */

// A sorted array stands in for a Map, which holds at most 2^24 entries.
function listSortedNodeIds(ways) {
  const nodeIds = new Float64Array(ways.reduce((count, way) => count + way.nodeIds.length, 0));
  let offset = 0;
  for (const way of ways) {
    nodeIds.set(way.nodeIds, offset);
    offset += way.nodeIds.length;
  }
  return nodeIds.sort().filter((nodeId, index) => nodeId !== nodeIds[index - 1]);
}

async function collectWays(scanElements) {
  const ways = [];
  await scanElements(({ type, refs, tags }) => {
    if (type !== "way" || !tags || !isWalkableWay(tags)) return;
    ways.push({ nodeIds: refs, name: getWayName(tags), kind: getWayKind(tags) });
  });
  return ways;
}

async function collectNodes(scanElements, sortedNodeIds) {
  const lats = new Float64Array(sortedNodeIds.length).fill(NaN);
  const lngs = new Float64Array(sortedNodeIds.length);
  const isBlocking = new Uint8Array(sortedNodeIds.length);
  await scanElements(({ type, id, lat, lon, tags }) => {
    if (type !== "node") return;
    const nodeIndex = findLowerBound(sortedNodeIds, id);
    if (sortedNodeIds[nodeIndex] !== id) return;
    lats[nodeIndex] = lat;
    lngs[nodeIndex] = lon;
    if (tags && isBlockingNode(tags)) isBlocking[nodeIndex] = 1;
  });
  return { lats, lngs, isBlocking };
}

/**
 * Collects the walkable ways in one scan and their nodes in a second, so that the nodes of
 * buildings and other features, which are most of an extract, are never held in memory.
 *
 * @param {(onElement: (element: OsmElement) => void) => unknown} scanElements Called twice.
 * @returns {Promise<WalkNetwork>}
 */
export async function collectWalkNetwork(scanElements) {
  const ways = await collectWays(scanElements);
  const sortedNodeIds = listSortedNodeIds(ways);
  return {
    nodes: await collectNodes(scanElements, sortedNodeIds),
    ways: ways.map(({ nodeIds, name, kind }) => ({
      nodeIndexes: nodeIds.map((nodeId) => findLowerBound(sortedNodeIds, nodeId)),
      name,
      kind,
    })),
  };
}
