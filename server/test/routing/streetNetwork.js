import { getLongitudeScale, METERS_PER_DEGREE } from "../../src/routing/geometry.js";
import { buildGraph } from "../../src/routing/graph/buildGraph.js";
import { collectWalkNetwork } from "../../src/routing/osm/walkNetwork.js";

/**
 * @typedef {object} WayShape Ways share a node wherever their positions are equal.
 * @property {object} tags
 * @property {import("../../src/routing/geometry.js").Position[]} positions
 * @property {Record<number, object>} [nodeTags] Tags by index into `positions`.
 */

const PLANE_ORIGIN = [50, 10];

export function offsetPosition([lat, lng], [eastMeters, northMeters]) {
  return [
    lat + northMeters / METERS_PER_DEGREE,
    lng + eastMeters / METERS_PER_DEGREE / getLongitudeScale(lat),
  ];
}

/** Converts `[eastMeters, northMeters]` on the plane in which tests draw their streets. */
export function toPosition(planePoint) {
  return offsetPosition(PLANE_ORIGIN, planePoint);
}

/** @returns {WayShape} */
export function createWay(tags, ...planePoints) {
  return { tags, positions: planePoints.map(toPosition) };
}

export function createStreet(name, ...planePoints) {
  return createWay({ highway: "residential", name }, ...planePoints);
}

export function createFootway(...planePoints) {
  return createWay({ highway: "footway" }, ...planePoints);
}

/** @param {WayShape[]} wayShapes */
export function toOsmElements(wayShapes) {
  const nodesByPosition = new Map();
  function assignNodeId([lat, lon], tags) {
    const key = `${lat},${lon}`;
    if (!nodesByPosition.has(key)) {
      nodesByPosition.set(key, { type: "node", id: nodesByPosition.size + 1, lat, lon, tags });
    }
    return nodesByPosition.get(key).id;
  }

  const ways = wayShapes.map(({ tags, positions, nodeTags }, wayIndex) => ({
    type: "way",
    id: wayIndex + 1,
    refs: positions.map((position, index) => assignNodeId(position, nodeTags?.[index])),
    tags,
  }));
  return [...nodesByPosition.values(), ...ways];
}

export async function buildGraphFromElements(elements) {
  return buildGraph(await collectWalkNetwork((onElement) => elements.forEach(onElement)));
}

/** @param {WayShape[]} wayShapes */
export function buildGraphFromWays(wayShapes) {
  return buildGraphFromElements(toOsmElements(wayShapes));
}
