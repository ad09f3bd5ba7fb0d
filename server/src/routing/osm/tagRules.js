const PATH_HIGHWAYS = new Set(["footway", "path", "cycleway", "track", "steps", "platform"]);
const STREET_HIGHWAYS = new Set([
  "pedestrian",
  "service",
  "living_street",
  "residential",
  "unclassified",
  "road",
  "tertiary",
  "tertiary_link",
  "secondary",
  "secondary_link",
  "primary",
  "primary_link",
]);
const MOTOR_HIGHWAYS = new Set(["motorway", "motorway_link", "trunk", "trunk_link"]);
// These often carry the access tags of the way that they were or will be.
const UNBUILT_HIGHWAYS = new Set(["construction", "proposed", "abandoned", "razed"]);

const DENIED_ACCESS = new Set(["no", "private", "agricultural", "forestry", "delivery"]);
const GRANTED_ACCESS = new Set(["yes", "designated", "permissive"]);
const SOLID_BARRIERS = new Set(["wall", "fence"]);

function getFootAccess(tags) {
  return tags.foot ?? tags.access;
}

function isPlatformOrPier(tags) {
  return (
    tags.railway === "platform" || tags.public_transport === "platform" || tags.man_made === "pier"
  );
}

/** Returns whether a pedestrian may use a way with these OpenStreetMap tags, in both directions. */
export function isWalkableWay(tags) {
  const { highway } = tags;
  const access = getFootAccess(tags);
  if (DENIED_ACCESS.has(access) || UNBUILT_HIGHWAYS.has(highway)) return false;
  // On a motor road, access=yes describes vehicles.
  if (MOTOR_HIGHWAYS.has(highway)) return GRANTED_ACCESS.has(tags.foot);
  if (PATH_HIGHWAYS.has(highway) || STREET_HIGHWAYS.has(highway)) return true;
  return isPlatformOrPier(tags) || (highway !== undefined && GRANTED_ACCESS.has(access));
}

/** Returns whether a node with these tags is a barrier that a pedestrian cannot pass. */
export function isBlockingNode(tags) {
  if (tags.barrier === undefined) return false;
  const access = getFootAccess(tags);
  return SOLID_BARRIERS.has(tags.barrier) ? !GRANTED_ACCESS.has(access) : DENIED_ACCESS.has(access);
}

/** @returns {"street" | "path" | "steps" | "crossing"} */
export function getWayKind(tags) {
  if (tags.highway === "steps") return "steps";
  if ([tags.footway, tags.cycleway, tags.path].includes("crossing")) return "crossing";
  return STREET_HIGHWAYS.has(tags.highway) || MOTOR_HIGHWAYS.has(tags.highway) ? "street" : "path";
}

/** Returns the name, else a street's road number, else null. */
export function getWayName(tags) {
  const kind = getWayKind(tags);
  // A crossing's name may be that of the street that it crosses, not the one that it continues.
  if (kind === "crossing") return null;
  return tags.name || (kind === "street" && tags.ref) || null;
}
