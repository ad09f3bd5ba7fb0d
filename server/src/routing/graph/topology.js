import { toCartesian } from "../geometry.js";
import {
  getArcEdge,
  getBackwardArc,
  getEdgeLength,
  getForwardArc,
  getOppositeArc,
} from "./walkGraph.js";

/**
 * Numbers the end nodes of `edges` as vertices. A barrier becomes a separate vertex for each edge
 * that touches it, so a route can reach it from either side but cannot pass.
 *
 * @returns {{ arcSources: Uint32Array, vertexNodes: number[] }} The source vertex of each arc, and
 *   the node index of each vertex.
 */
export function assignVertices(edges, nodes) {
  const nodeVertices = new Int32Array(nodes.lats.length).fill(-1);
  const vertexNodes = [];

  function assignVertex(nodeIndex) {
    if (nodeVertices[nodeIndex] === -1 || nodes.isBlocking[nodeIndex]) {
      nodeVertices[nodeIndex] = vertexNodes.length;
      vertexNodes.push(nodeIndex);
    }
    return nodeVertices[nodeIndex];
  }

  const arcSources = new Uint32Array(2 * edges.length);
  edges.forEach(({ nodeIndexes }, edge) => {
    arcSources[getForwardArc(edge)] = assignVertex(nodeIndexes[0]);
    arcSources[getBackwardArc(edge)] = assignVertex(nodeIndexes.at(-1));
  });
  return { arcSources, vertexNodes };
}

export function buildVertexCoordinates({ vertexNodes }, nodes) {
  const coordinates = new Float64Array(3 * vertexNodes.length);
  vertexNodes.forEach((nodeIndex, vertex) => {
    coordinates.set(toCartesian([nodes.lats[nodeIndex], nodes.lngs[nodeIndex]]), 3 * vertex);
  });
  return coordinates;
}

/** Groups the arcs by source vertex, with a counting sort. */
export function buildAdjacency({ arcSources, vertexNodes }, shapes) {
  const adjacencyStarts = new Uint32Array(vertexNodes.length + 1);
  for (const vertex of arcSources) adjacencyStarts[vertex + 1]++;
  for (let vertex = 0; vertex < vertexNodes.length; vertex++) {
    adjacencyStarts[vertex + 1] += adjacencyStarts[vertex];
  }

  const nextIndexes = adjacencyStarts.slice();
  const adjacentArcs = new Uint32Array(arcSources.length);
  arcSources.forEach((vertex, arc) => {
    adjacentArcs[nextIndexes[vertex]++] = arc;
  });

  return {
    adjacencyStarts,
    adjacentArcs,
    adjacentVertices: adjacentArcs.map((arc) => arcSources[getOppositeArc(arc)]),
    adjacentLengths: Float32Array.from(adjacentArcs, (arc) =>
      getEdgeLength(shapes, getArcEdge(arc)),
    ),
  };
}
