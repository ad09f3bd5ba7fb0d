import FlatQueue from "flatqueue";
import { getDistance, toRad } from "geolib";

import { getLatitudeGap, getLongitudeGap } from "./bounds";
import { getChildren, isLeaf } from "./quadtree";
import { findTextMatches, parseSearchTerms } from "./textSearch";

/** @typedef {{ accessPoint: import("./quadtree").AccessPoint, distanceMeters: number }} NearbyAccessPoint */

const HALF_RADIANS_PER_DEGREE = Math.PI / 360;

/** The haversine of the central angle, which orders positions as their distances do. */
function getHaversine(latitudeGap, longitudeGap, originLat, lat) {
  const latitudeSine = Math.sin(latitudeGap * HALF_RADIANS_PER_DEGREE);
  const longitudeSine = Math.sin(longitudeGap * HALF_RADIANS_PER_DEGREE);
  const scale = Math.cos(toRad(originLat)) * Math.cos(toRad(lat));
  return latitudeSine * latitudeSine + scale * longitudeSine * longitudeSine;
}

function getAccessPointPriority(origin, { lat, lng }) {
  return getHaversine(lat - origin.lat, lng - origin.lng, origin.lat, lat);
}

/** A lower bound of the priorities of the node's access points. */
function getNodePriority(origin, { bounds }) {
  const polewardLat = Math.max(-bounds.south, bounds.north);
  const latitudeGap = getLatitudeGap(origin.lat, bounds);
  return getHaversine(latitudeGap, getLongitudeGap(origin.lng, bounds), origin.lat, polewardLat);
}

/**
 * A best-first search for the access points nearest to `origin` that match `query` and `filter`.
 *
 * @param {import("./quadtree").QuadtreeNode} root
 * @returns {NearbyAccessPoint[]} At most `limit`, nearest first.
 */
export function findNearestAccessPoints(root, { origin, limit, query = "", filter = null }) {
  const terms = parseSearchTerms(query);
  const results = [];
  const queue = new FlatQueue();
  queue.push({ node: root }, 0);

  while (queue.length > 0 && results.length < limit) {
    const { node, accessPoint } = queue.pop();
    if (accessPoint) {
      results.push({ accessPoint, distanceMeters: getDistance(origin, accessPoint) });
    } else if (isLeaf(node)) {
      const matches = findTextMatches(node, terms);
      for (const match of filter ? matches.filter(filter) : matches) {
        queue.push({ accessPoint: match }, getAccessPointPriority(origin, match));
      }
    } else {
      for (const child of getChildren(node)) {
        queue.push({ node: child }, getNodePriority(origin, child));
      }
    }
  }
  return results;
}
