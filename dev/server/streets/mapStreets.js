import { getWayKind } from "../../../server/src/routing/osm/tagRules.js";

const MAJOR_HIGHWAY = /^(motorway|trunk|primary|secondary|tertiary)$/;

const roundCoordinate = (degrees) => Math.round(degrees * 1e5) / 1e5;

function getStreetKind(tags) {
  if (MAJOR_HIGHWAY.test(tags.highway)) return "major";
  return getWayKind(tags) === "street" && tags.highway !== "service" ? "minor" : "path";
}

/** Returns what the preview's map draws, at the precision of a route's polyline. */
export function buildMapStreets(ways) {
  return ways
    .filter(({ tags }) => tags.highway !== "construction")
    .map(({ tags, positions }) => ({
      kind: getStreetKind(tags),
      name: tags.name ?? null,
      coordinates: positions.map((position) => position.map(roundCoordinate)),
    }));
}
