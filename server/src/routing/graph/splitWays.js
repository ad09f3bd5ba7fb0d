function countNodeReferences({ nodes, ways }) {
  const referenceCounts = new Uint32Array(nodes.lats.length);
  for (const way of ways) {
    for (const nodeIndex of way.nodeIndexes) referenceCounts[nodeIndex]++;
  }
  return referenceCounts;
}

/**
 * Splits ways at junctions, barriers and nodes that the extract lacks.
 *
 * @param {import("../osm/walkNetwork.js").WalkNetwork} network
 * @returns {import("../osm/walkNetwork.js").Way[]} The edges, which meet only at their ends.
 */
export function splitWays(network) {
  const { lats, isBlocking } = network.nodes;
  const referenceCounts = countNodeReferences(network);
  const isMissing = (nodeIndex) => Number.isNaN(lats[nodeIndex]);
  const edges = [];

  for (const { nodeIndexes, name, kind } of network.ways) {
    let startIndex = 0;
    nodeIndexes.forEach((nodeIndex, index) => {
      if (isMissing(nodeIndex)) startIndex = index + 1;
      if (index <= startIndex) return;
      const isEnd = index === nodeIndexes.length - 1 || isMissing(nodeIndexes[index + 1]);
      if (isEnd || referenceCounts[nodeIndex] > 1 || isBlocking[nodeIndex]) {
        edges.push({ nodeIndexes: nodeIndexes.slice(startIndex, index + 1), name, kind });
        startIndex = index;
      }
    });
  }
  return edges;
}
