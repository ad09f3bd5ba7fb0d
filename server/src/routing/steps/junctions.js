import { measureTurn } from "../geometry.js";
import { getOppositeArc } from "../graph/walkGraph.js";
import { MAX_SLIGHT_DEGREES, MAX_STRAIGHT_DEGREES } from "./maneuvers.js";

// Another exit is a plausible "straight on" unless it turns this much more than the route does.
const FORK_MARGIN_DEGREES = 15;

function getArrivalBearing(graph, arc) {
  return graph.arcBearings[getOppositeArc(arc)] + 180;
}

/** Returns whether the route changes direction between two arcs where it had another choice. */
export function isJunctionTurn(graph, arrivalArc, exitArc) {
  const vertex = graph.arcSources[exitArc];
  const arcCount = graph.adjacencyStarts[vertex + 1] - graph.adjacencyStarts[vertex];
  const turn = measureTurn(getArrivalBearing(graph, arrivalArc), graph.arcBearings[exitArc]);
  return arcCount > 2 && Math.abs(turn) > MAX_STRAIGHT_DEGREES;
}

/**
 * Returns the side of `exitArc` if another exit leads about as straight on, else null.
 *
 * @returns {"left" | "right" | null}
 */
export function findForkSide(graph, arrivalArc, exitArc) {
  const { adjacencyStarts, adjacentArcs, arcBearings } = graph;
  const vertex = graph.arcSources[exitArc];
  const arrivalBearing = getArrivalBearing(graph, arrivalArc);
  const turn = measureTurn(arrivalBearing, arcBearings[exitArc]);
  if (Math.abs(turn) > MAX_SLIGHT_DEGREES) return null;

  for (let index = adjacencyStarts[vertex]; index < adjacencyStarts[vertex + 1]; index++) {
    if (adjacentArcs[index] === exitArc) continue;
    const otherTurn = measureTurn(arrivalBearing, arcBearings[adjacentArcs[index]]);
    if (Math.abs(otherTurn) < Math.abs(turn) + FORK_MARGIN_DEGREES) {
      return turn < otherTurn ? "left" : "right";
    }
  }
  return null;
}
