import { getLongitudeScale, METERS_PER_DEGREE } from "./geometry.js";
import { getEdgePosition, getFirstPoint, getLastPoint } from "./graph/walkGraph.js";

/**
 * @typedef {object} EdgeLocation
 * @property {number} edge
 * @property {number} offsetMeters Distance along the edge from its first point.
 * @property {import("./geometry.js").Position} position
 */

export const MAX_SNAP_DISTANCE_METERS = 500;

// Most positions are beside a way, where the first radius leaves only a few edges to examine.
const SEARCH_RADII_METERS = [25, 100, MAX_SNAP_DISTANCE_METERS];

/**
 * Returns the nearest location within `radiusMeters` on an edge that passes `edgeFilter`, or null.
 *
 * @returns {EdgeLocation | null}
 */
export function findNearestLocation(graph, [lat, lng], radiusMeters, edgeFilter) {
  const { pointLats, pointLngs, pointOffsets } = graph;
  const lngScale = getLongitudeScale(lat);
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lngRadius = latRadius / lngScale;
  const edges = graph.spatialIndex.search(
    lng - lngRadius,
    lat - latRadius,
    lng + lngRadius,
    lat + latRadius,
    edgeFilter,
  );

  let minSquaredDistance = latRadius ** 2;
  let nearestEdge = -1;
  let offsetMeters = 0;
  for (const edge of edges) {
    const lastPoint = getLastPoint(graph, edge);
    for (let point = getFirstPoint(graph, edge); point < lastPoint; point++) {
      // The segment in a plane centred on the position, in degrees of latitude.
      const x = (pointLngs[point] - lng) * lngScale;
      const y = pointLats[point] - lat;
      const deltaX = (pointLngs[point + 1] - pointLngs[point]) * lngScale;
      const deltaY = pointLats[point + 1] - pointLats[point];
      const projection = -(x * deltaX + y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const fraction = Math.min(1, Math.max(0, projection));
      const squaredDistance = (x + fraction * deltaX) ** 2 + (y + fraction * deltaY) ** 2;
      if (squaredDistance < minSquaredDistance) {
        const segmentLength = pointOffsets[point + 1] - pointOffsets[point];
        minSquaredDistance = squaredDistance;
        nearestEdge = edge;
        offsetMeters = pointOffsets[point] + fraction * segmentLength;
      }
    }
  }

  if (nearestEdge === -1) return null;
  const position = getEdgePosition(graph, nearestEdge, offsetMeters);
  return { edge: nearestEdge, offsetMeters, position };
}

/** Returns the nearest location within MAX_SNAP_DISTANCE_METERS on any edge, or null. */
export function snapPosition(graph, position) {
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const location = findNearestLocation(graph, position, radiusMeters);
    if (location) return location;
  }
  return null;
}
