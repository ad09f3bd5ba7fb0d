import Flatbush from "flatbush";
import { measureBearing, measureDistance } from "../geometry.js";
import { getBackwardArc, getEdgeLength, getEdgePosition, getForwardArc } from "./walkGraph.js";

// Long enough to span the kerb or rounded corner with which many ways begin.
const ARC_BEARING_METERS = 20;

/** Returns the distance in meters along `nodeIndexes` from the first node to each node. */
export function measureNodeOffsets(nodeIndexes, { lats, lngs }) {
  const positions = nodeIndexes.map((nodeIndex) => [lats[nodeIndex], lngs[nodeIndex]]);
  const offsets = [0];
  for (let index = 1; index < positions.length; index++) {
    offsets.push(offsets[index - 1] + measureDistance(positions[index - 1], positions[index]));
  }
  return offsets;
}

/** Returns the point arrays of a WalkGraph. */
export function buildShapes(edges, nodes) {
  const pointCount = edges.reduce((count, edge) => count + edge.nodeIndexes.length, 0);
  const edgePointStarts = new Uint32Array(edges.length + 1);
  const pointLats = new Float64Array(pointCount);
  const pointLngs = new Float64Array(pointCount);
  const pointOffsets = new Float32Array(pointCount);

  edges.forEach(({ nodeIndexes }, edge) => {
    const firstPoint = edgePointStarts[edge];
    nodeIndexes.forEach((nodeIndex, index) => {
      pointLats[firstPoint + index] = nodes.lats[nodeIndex];
      pointLngs[firstPoint + index] = nodes.lngs[nodeIndex];
    });
    pointOffsets.set(measureNodeOffsets(nodeIndexes, nodes), firstPoint);
    edgePointStarts[edge + 1] = firstPoint + nodeIndexes.length;
  });
  return { edgePointStarts, pointLats, pointLngs, pointOffsets };
}

export function buildArcBearings(shapes) {
  const edgeCount = shapes.edgePointStarts.length - 1;
  const arcBearings = new Uint16Array(2 * edgeCount);
  const measureEdgeBearing = (edge, fromOffset, toOffset) =>
    measureBearing(
      getEdgePosition(shapes, edge, fromOffset),
      getEdgePosition(shapes, edge, toOffset),
    );

  for (let edge = 0; edge < edgeCount; edge++) {
    const length = getEdgeLength(shapes, edge);
    const span = Math.min(length, ARC_BEARING_METERS);
    arcBearings[getForwardArc(edge)] = measureEdgeBearing(edge, 0, span);
    arcBearings[getBackwardArc(edge)] = measureEdgeBearing(edge, length, length - span);
  }
  return arcBearings;
}

export function buildSpatialIndex(edges, nodes) {
  const spatialIndex = new Flatbush(edges.length);
  for (const { nodeIndexes } of edges) {
    const lats = nodeIndexes.map((nodeIndex) => nodes.lats[nodeIndex]);
    const lngs = nodeIndexes.map((nodeIndex) => nodes.lngs[nodeIndex]);
    spatialIndex.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
  }
  spatialIndex.finish();
  return spatialIndex;
}
