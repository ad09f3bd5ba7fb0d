import {
  interpolatePosition,
  measureBearing,
  measureDistance,
} from "../../../server/src/routing/geometry.js";
import { getEdgeName } from "../../../server/src/routing/graph/walkGraph.js";
import { getWayKind, isWalkableWay } from "../../../server/src/routing/osm/tagRules.js";
import { snapPosition } from "../../../server/src/routing/snapping.js";
import { createRandom } from "../../../server/test/routing/random.js";
import { offsetPosition } from "../../../server/test/routing/streetNetwork.js";
import { CITY_CENTER } from "./gothenburgWays.js";
import { getVenueName, LANDMARKS } from "./venues.js";

const VENUE_COUNT = 340;
const HALF_DENSITY_RADIUS_METERS = 1100;
const SETBACK_METERS = 8;
const HIGH_LIKELIHOOD_SHARE = 0.65;
const MAX_HOUSE_NUMBER = 60;
const FIRST_ID_NUMBER = 101;

/** Returns a position on the right-hand side of the way's middle segment. */
function getFrontagePosition({ positions }) {
  const index = Math.floor(positions.length / 2);
  const [start, end] = [positions[index - 1], positions[index]];
  const radians = (measureBearing(start, end) * Math.PI) / 180;
  return offsetPosition(interpolatePosition(start, end, 0.5), [
    SETBACK_METERS * Math.cos(radians),
    -SETBACK_METERS * Math.sin(radians),
  ]).map((degrees) => Number(degrees.toFixed(6)));
}

function listRoutableSites(ways, graph) {
  const centerComponent = graph.edgeComponents[snapPosition(graph, CITY_CENTER).edge];
  return ways
    .filter(({ tags }) => tags.name && isWalkableWay(tags) && getWayKind(tags) === "street")
    .map((way) => ({ streetName: way.tags.name, position: getFrontagePosition(way) }))
    .filter(({ streetName, position }) => {
      const edge = snapPosition(graph, position)?.edge;
      return (
        graph.edgeComponents[edge] === centerComponent && getEdgeName(graph, edge) === streetName
      );
    });
}

/** Samples without replacement, with weights that fall with the distance from CITY_CENTER. */
function sampleSites(sites, random) {
  return sites
    .map((site) => {
      const radius = measureDistance(CITY_CENTER, site.position) / HALF_DENSITY_RADIUS_METERS;
      return { ...site, sortKey: random() * (1 + radius ** 3) };
    })
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, VENUE_COUNT);
}

/** Returns the same access points on every call, each reachable on foot from CITY_CENTER. */
export function generateAccessPoints(ways, graph) {
  const random = createRandom(1);
  const landmarks = LANDMARKS.map(([name, lat, lng, addressText]) => ({
    name,
    lat,
    lng,
    addressText,
    likelihood: "high",
  }));
  const venues = sampleSites(listRoutableSites(ways, graph), random).map((site, index) => ({
    name: getVenueName(index),
    lat: site.position[0],
    lng: site.position[1],
    addressText: `${site.streetName} ${Math.ceil(random() * MAX_HOUSE_NUMBER)}`,
    likelihood: random() < HIGH_LIKELIHOOD_SHARE ? "high" : "medium",
  }));
  return [...landmarks, ...venues].map((accessPoint, index) => ({
    id: `ap-${FIRST_ID_NUMBER + index}`,
    ...accessPoint,
  }));
}
