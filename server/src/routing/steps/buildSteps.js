import { measureTurn } from "../geometry.js";
import { measureLineBearing } from "../routeLine.js";
import { omitJogs } from "./jogs.js";
import { classifyTurn } from "./maneuvers.js";
import { mergeSteps } from "./mergeSteps.js";
import { getSectionLength, splitIntoSections } from "./sections.js";

const BEARING_SPAN_METERS = 25;

function selectSections(graph, line) {
  const sections = splitIntoSections(graph, line);
  const selected = omitJogs(sections);
  if (selected.length > 0) return selected;
  // The whole route is no more than a jog, so it becomes a single step.
  return [{ ...sections[0], startMeters: 0, endMeters: line.offsets.at(-1) }];
}

function measureEntryBearing(line, section) {
  const span = Math.min(BEARING_SPAN_METERS, getSectionLength(section));
  return measureLineBearing(line, section.startMeters, section.startMeters + span);
}

function measureExitBearing(line, section) {
  const span = Math.min(BEARING_SPAN_METERS, getSectionLength(section));
  return measureLineBearing(line, section.endMeters - span, section.endMeters);
}

function getManeuver(line, previous, section, entryBearing) {
  const turnDegrees = measureTurn(measureExitBearing(line, previous), entryBearing);
  const keepsName = section.name !== null && section.name === previous.name;
  return classifyTurn(turnDegrees, keepsName ? null : section.forkSide);
}

function addManeuvers(line, sections) {
  return sections.map((section, index) => {
    const { startMeters, endMeters, name, kind, forkSide } = section;
    const bearing = measureEntryBearing(line, section);
    const maneuver =
      index === 0 ? "depart" : getManeuver(line, sections[index - 1], section, bearing);
    return { startMeters, endMeters, name, kind, forkSide, bearing, maneuver };
  });
}

function toRouteStep({ maneuver, name, bearing, kind }, distanceMeters) {
  const bearingDegrees = Math.round(bearing) % 360;
  return { maneuver, streetName: name, distanceMeters, bearingDegrees, wayKind: kind };
}

/**
 * Returns the `RouteStep`s of openapi.yaml, from "depart" to "arrive". Their distances add up to
 * the rounded length of `line`.
 *
 * @param {import("../graph/walkGraph.js").WalkGraph} graph
 * @param {import("../routeLine.js").RouteLine} line
 */
export function buildSteps(graph, line) {
  const sections = selectSections(graph, line);
  const steps = mergeSteps(addManeuvers(line, sections));

  const routeSteps = steps.map((step, index) => {
    const startMeters = index === 0 ? 0 : step.startMeters;
    const endMeters =
      index === steps.length - 1 ? line.offsets.at(-1) : steps[index + 1].startMeters;
    return toRouteStep(step, Math.round(endMeters) - Math.round(startMeters));
  });
  const { name, kind } = steps.at(-1);
  const bearing = measureExitBearing(line, sections.at(-1));
  routeSteps.push(toRouteStep({ maneuver: "arrive", name, kind, bearing }, 0));
  return routeSteps;
}
