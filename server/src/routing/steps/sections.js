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
const MIN_SECTION_METERS = 18;
const MIN_STAIRS_METERS = 5;
const MAX_JOG_METERS = 30;

export const getSectionLength = (section) => section.endMeters - section.startMeters;

function createOffGraphSections(startMeters, endMeters) {
  if (endMeters - startMeters < MIN_OFF_GRAPH_METERS) return [];
  return [{ startMeters, endMeters, name: null, kind: "street", forkSide: null }];
}

function groupLegs(graph, legs) {
  const sections = [];
  let section = null;
  let previousArc = null;

  for (const { arc, startMeters, endMeters } of legs) {
    const name = getEdgeName(graph, getArcEdge(arc));
    const kind = getEdgeKind(graph, getArcEdge(arc));
    // On a named way, the name tells which branch to follow.
    const forkSide = section && name === null ? findForkSide(graph, previousArc, arc) : null;
    const isSameWay = section?.name === name && section.kind === kind;
    if (isSameWay && !forkSide && !isJunctionTurn(graph, previousArc, arc)) {
      section.endMeters = endMeters;
    } else {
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

function isShortSection(section) {
  const minLength = section.kind === "steps" ? MIN_STAIRS_METERS : MIN_SECTION_METERS;
  return getSectionLength(section) < minLength;
}

function findLongestIndex(sections) {
  const lengths = sections.map(getSectionLength);
  return lengths.indexOf(Math.max(...lengths));
}

/** Selects the longest of consecutive short sections until no gap exceeds MAX_JOG_METERS. */
function selectFromShortRun(run) {
  if (run.length === 0 || run.at(-1).endMeters - run[0].startMeters <= MAX_JOG_METERS) return [];
  const index = findLongestIndex(run);
  return [
    ...selectFromShortRun(run.slice(0, index)),
    run[index],
    ...selectFromShortRun(run.slice(index + 1)),
  ];
}

/**
 * Omits the short sections that make up a street corner or a change of sidewalk, so that the turn
 * there is measured between the sections before and after. At least one section remains.
 */
export function omitJogs(sections) {
  const selected = [];
  let shortRun = [];
  for (const section of sections) {
    if (isShortSection(section)) {
      shortRun.push(section);
    } else {
      selected.push(...selectFromShortRun(shortRun), section);
      shortRun = [];
    }
  }
  selected.push(...selectFromShortRun(shortRun));
  return selected.length > 0 ? selected : [sections[findLongestIndex(sections)]];
}
