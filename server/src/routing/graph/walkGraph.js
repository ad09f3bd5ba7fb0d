import { interpolatePosition } from "../geometry.js";

/**
 * A *vertex* is a junction or the end of a way. An *edge* is the part of a way between two
 * vertices, and its shape is a run of *points*. An *arc* is an edge in one direction: arc
 * `2 * edge` follows the order of the points and arc `2 * edge + 1` opposes it. All four are
 * indexes into typed arrays, which load without parsing.
 *
 * @typedef {object} WalkGraph
 * @property {Float64Array} vertexCoordinates Cartesian x, y and z of each vertex.
 * @property {Float32Array} landmarkDistances Walking distance from each vertex to each landmark.
 * @property {Uint32Array} adjacencyStarts The arcs that leave a vertex are the entries from
 *   `adjacencyStarts[vertex]` up to `adjacencyStarts[vertex + 1]` of the next three arrays.
 * @property {Uint32Array} adjacentArcs
 * @property {Uint32Array} adjacentVertices
 * @property {Float32Array} adjacentLengths In meters.
 * @property {Uint32Array} arcSources The vertex that each arc leaves.
 * @property {Uint16Array} arcBearings The direction in which each arc leaves its source.
 * @property {Uint32Array} edgePointStarts The first point of each edge, then the point count.
 * @property {Uint32Array} edgeComponents Equal for two edges if a path connects them.
 * @property {Uint8Array} edgeKinds Indexes into WAY_KINDS.
 * @property {Uint32Array} edgeNames Indexes into `names`.
 * @property {Float64Array} pointLats
 * @property {Float64Array} pointLngs
 * @property {Float32Array} pointOffsets Meters from the first point of the edge.
 * @property {(string | null)[]} names
 * @property {import("flatbush").default} spatialIndex Bounding box of each edge; x is longitude.
 */

export const WAY_KINDS = ["street", "path", "steps", "crossing"];

export const getForwardArc = (edge) => 2 * edge;
export const getBackwardArc = (edge) => 2 * edge + 1;
export const getOppositeArc = (arc) => arc ^ 1;
export const getArcEdge = (arc) => arc >> 1;
export const isForwardArc = (arc) => arc % 2 === 0;
export const getArcTarget = (graph, arc) => graph.arcSources[getOppositeArc(arc)];

export const countVertices = (graph) => graph.adjacencyStarts.length - 1;
export const countEdges = (graph) => graph.edgeKinds.length;

export const getFirstPoint = (graph, edge) => graph.edgePointStarts[edge];
export const getLastPoint = (graph, edge) => graph.edgePointStarts[edge + 1] - 1;
export const getEdgeLength = (graph, edge) => graph.pointOffsets[getLastPoint(graph, edge)];
export const getEdgeName = (graph, edge) => graph.names[graph.edgeNames[edge]];
export const getEdgeKind = (graph, edge) => WAY_KINDS[graph.edgeKinds[edge]];
export const getPointPosition = (graph, point) => [graph.pointLats[point], graph.pointLngs[point]];

/** Returns the position `offsetMeters` along `edge`, for an offset from 0 to the edge's length. */
export function getEdgePosition(graph, edge, offsetMeters) {
  const { pointOffsets } = graph;
  let point = getFirstPoint(graph, edge);
  while (pointOffsets[point + 1] < offsetMeters) point++;
  const segmentLength = pointOffsets[point + 1] - pointOffsets[point];
  return interpolatePosition(
    getPointPosition(graph, point),
    getPointPosition(graph, point + 1),
    segmentLength === 0 ? 0 : (offsetMeters - pointOffsets[point]) / segmentLength,
  );
}
