import { measureDistance } from "../geometry.js";
import { findNearestLocation } from "../snapping.js";
import { getEdgeKind, getEdgeLength, getEdgeName, getEdgePosition } from "./walkGraph.js";

const MAX_STREET_DISTANCE_METERS = 20;
const MIN_PARALLEL_COSINE = 0.9;
const SAMPLE_FRACTIONS = [0.2, 0.5, 0.8];

function findParallelStreet(graph, edge) {
  const isNamedStreet = (candidate) =>
    getEdgeKind(graph, candidate) === "street" && getEdgeName(graph, candidate) !== null;
  const samples = [];
  const projections = [];

  for (const fraction of SAMPLE_FRACTIONS) {
    const sample = getEdgePosition(graph, edge, fraction * getEdgeLength(graph, edge));
    const nearest = findNearestLocation(graph, sample, MAX_STREET_DISTANCE_METERS, isNamedStreet);
    if (!nearest) return null;
    samples.push(sample);
    projections.push(nearest);
    if (getEdgeName(graph, nearest.edge) !== getEdgeName(graph, projections[0].edge)) return null;
  }

  // Projection onto the street shortens the edge by the cosine of the angle between the two.
  const sampledLength = measureDistance(samples[0], samples.at(-1));
  const projectedLength = measureDistance(projections[0].position, projections.at(-1).position);
  return projectedLength >= MIN_PARALLEL_COSINE * sampledLength ? projections[0].edge : null;
}

/**
 * Sidewalks and cycle tracks are mostly mapped as separate, unnamed ways. Returns `edgeNames` in
 * which each has the name of the street beside it, since that is the sign a pedestrian sees.
 */
export function nameSidewalks(graph) {
  return graph.edgeNames.map((nameIndex, edge) => {
    if (getEdgeKind(graph, edge) !== "path" || getEdgeName(graph, edge) !== null) return nameIndex;
    return graph.edgeNames[findParallelStreet(graph, edge) ?? edge];
  });
}
