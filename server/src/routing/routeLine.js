import { interpolatePosition, measureBearing, measureDistance } from "./geometry.js";
import {
  getArcEdge,
  getEdgeLength,
  getFirstPoint,
  getLastPoint,
  getPointPosition,
  isForwardArc,
} from "./graph/walkGraph.js";
import { findLowerBound } from "./lowerBound.js";

/**
 * @typedef {{ arc: number, startMeters: number, endMeters: number }} Leg A route's part on one arc.
 *
 * @typedef {object} RouteLine
 * @property {import("./geometry.js").Position[]} positions
 * @property {number[]} offsets Meters along the route to each position.
 * @property {Leg[]} legs They leave out the straight segments to and from the graph.
 */

function appendPosition(line, position, offsetMeters) {
  line.positions.push(position);
  line.offsets.push(offsetMeters);
}

function appendStraightSegment(line, position) {
  const lengthMeters = measureDistance(line.positions.at(-1), position);
  appendPosition(line, position, line.offsets.at(-1) + lengthMeters);
}

/** Appends `leg` and its points. `entryOffset` is where the leg starts on its edge, in meters. */
function appendLeg(line, graph, leg, entryOffset) {
  const edge = getArcEdge(leg.arc);
  const firstPoint = getFirstPoint(graph, edge);
  const lastPoint = getLastPoint(graph, edge);
  const direction = isForwardArc(leg.arc) ? 1 : -1;

  let point = isForwardArc(leg.arc) ? firstPoint : lastPoint;
  for (; point >= firstPoint && point <= lastPoint; point += direction) {
    const offsetMeters = leg.startMeters + direction * (graph.pointOffsets[point] - entryOffset);
    if (offsetMeters > leg.startMeters && offsetMeters <= leg.endMeters) {
      appendPosition(line, getPointPosition(graph, point), offsetMeters);
    }
  }
  line.legs.push(leg);
}

/**
 * Returns the line from `from` straight to `origin`, along `arcs` to `destination`, and straight
 * on to `to`.
 *
 * @returns {RouteLine}
 */
export function traceRouteLine(graph, { from, origin, arcs, destination, to }) {
  const line = { positions: [from], offsets: [0], legs: [] };
  appendStraightSegment(line, origin.position);

  let startMeters = line.offsets.at(-1);
  arcs.forEach((arc, index) => {
    const edgeLength = getEdgeLength(graph, getArcEdge(arc));
    const sourceOffset = isForwardArc(arc) ? 0 : edgeLength;
    const entryOffset = index === 0 ? origin.offsetMeters : sourceOffset;
    const exitOffset =
      index === arcs.length - 1 ? destination.offsetMeters : edgeLength - sourceOffset;
    const endMeters = startMeters + Math.abs(exitOffset - entryOffset);
    appendLeg(line, graph, { arc, startMeters, endMeters }, entryOffset);
    startMeters = endMeters;
  });

  appendPosition(line, destination.position, startMeters);
  appendStraightSegment(line, to);
  return line;
}

function getLinePosition({ positions, offsets }, offsetMeters) {
  const index = findLowerBound(offsets, offsetMeters);
  if (offsets[index] <= offsetMeters) return positions[index];
  const fraction = (offsetMeters - offsets[index - 1]) / (offsets[index] - offsets[index - 1]);
  return interpolatePosition(positions[index - 1], positions[index], fraction);
}

/** Returns the bearing of the chord between two offsets of `line`. */
export function measureLineBearing(line, startMeters, endMeters) {
  return measureBearing(getLinePosition(line, startMeters), getLinePosition(line, endMeters));
}
