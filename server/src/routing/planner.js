import polyline from "@mapbox/polyline";
import { HttpError } from "../http/HttpError.js";
import { measureDistance } from "./geometry.js";
import { getArcEdge, getEdgeKind } from "./graph/walkGraph.js";
import { traceRouteLine } from "./routeLine.js";
import { createSearchState, findShortestPath } from "./search.js";
import { MAX_SNAP_DISTANCE_METERS, snapPosition } from "./snapping.js";
import { buildSteps } from "./steps/buildSteps.js";

const MAX_SEPARATION_METERS = 20_000;
const WALKING_METERS_PER_SECOND = 4.8 / 3.6;
const STAIRS_METERS_PER_SECOND = 2.4 / 3.6;
const POLYLINE_PRECISION = 5;

function snapEndpoint(graph, position, role) {
  const location = snapPosition(graph, position);
  if (location) return location;
  const detail = `The ${role} is over ${MAX_SNAP_DISTANCE_METERS} m from any walkable way`;
  throw new HttpError(422, `${role}_unreachable`, detail);
}

function estimateDuration(graph, { legs, offsets }) {
  let stairsMeters = 0;
  for (const { arc, startMeters, endMeters } of legs) {
    if (getEdgeKind(graph, getArcEdge(arc)) === "steps") stairsMeters += endMeters - startMeters;
  }
  const levelMeters = offsets.at(-1) - stairsMeters;
  return levelMeters / WALKING_METERS_PER_SECOND + stairsMeters / STAIRS_METERS_PER_SECOND;
}

/**
 * Returns `{ planRoute(from, to) }`. It takes `[lat, lng]` positions and returns the `RouteResult`
 * of openapi.yaml without `accessPointId`, or throws an HttpError with status 422.
 *
 * @param {import("./graph/walkGraph.js").WalkGraph} graph
 */
export function createPlanner(graph) {
  const searchState = createSearchState(graph);

  function planRoute(from, to) {
    if (measureDistance(from, to) > MAX_SEPARATION_METERS) {
      const detail = `The origin and the destination are over ${MAX_SEPARATION_METERS} m apart`;
      throw new HttpError(422, "distance_too_long", detail);
    }
    const origin = snapEndpoint(graph, from, "origin");
    const destination = snapEndpoint(graph, to, "destination");
    const path = findShortestPath(graph, searchState, origin, destination);
    if (!path) {
      throw new HttpError(422, "no_path", "No walkable path connects origin and destination");
    }

    const line = traceRouteLine(graph, { from, origin, arcs: path.arcs, destination, to });
    return {
      distanceMeters: Math.round(line.offsets.at(-1)),
      durationSeconds: Math.round(estimateDuration(graph, line)),
      polyline: polyline.encode(line.positions, POLYLINE_PRECISION),
      steps: buildSteps(graph, line),
    };
  }

  return { planRoute };
}
