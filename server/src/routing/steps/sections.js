import { getArcEdge, getEdgeKind, getEdgeName } from "../graph/walkGraph.js";
import { findForkSide, isJunctionTurn } from "./junctions.js";

/**
 * @typedef {object} Section A part of a route on one way, with no decision to make inside it.
 * @property {number} startMeters
 * @property {number} endMeters
 * @property {string | null} name
 * @property {string} kind
 * @property {"left" | "right" | null} forkSide The branch that it takes, if it starts at a fork.
 */

// A shorter segment to or from the graph is within the error of a phone's position.
const MIN_OFF_GRAPH_METERS = 50;

export const getSectionLength = (section) => section.endMeters - section.startMeters;

function createOffGraphSections(startMeters, endMeters) {
  if (endMeters - startMeters < MIN_OFF_GRAPH_METERS) return [];
  return [{ startMeters, endMeters, name: null, kind: "street", forkSide: null }];
}

function requiresDecision(graph, arrivalArc, exitArc, wayName) {
  if (isJunctionTurn(graph, arrivalArc, exitArc)) return true;
  // On a named way, the name tells which branch of a fork to follow.
  return wayName === null && findForkSide(graph, arrivalArc, exitArc) !== null;
}

function groupLegs(graph, legs) {
  const sections = [];
  let section = null;
  let previousArc = null;

  for (const { arc, startMeters, endMeters } of legs) {
    const name = getEdgeName(graph, getArcEdge(arc));
    const kind = getEdgeKind(graph, getArcEdge(arc));
    const isSameWay = section?.name === name && section.kind === kind;
    if (isSameWay && !requiresDecision(graph, previousArc, arc, name)) {
      section.endMeters = endMeters;
    } else {
      const forkSide = section && findForkSide(graph, previousArc, arc);
      section = { startMeters, endMeters, name, kind, forkSide };
      sections.push(section);
    }
    previousArc = arc;
  }
  return sections;
}

/** @returns {Section[]} */
export function splitIntoSections(graph, { legs, offsets }) {
  return [
    ...createOffGraphSections(0, legs[0].startMeters),
    ...groupLegs(graph, legs),
    ...createOffGraphSections(legs.at(-1).endMeters, offsets.at(-1)),
  ];
}
