import { toRad } from "geolib";

/** @typedef {{ south: number, west: number, north: number, east: number }} Bounds */

export const METERS_PER_DEGREE = 111_320;

/** @returns {Bounds} The bounding box of one or more `{ lat, lng }` positions. */
export function getBounds(positions) {
  let south = Infinity;
  let west = Infinity;
  let north = -Infinity;
  let east = -Infinity;
  // geolib's getBounds parses each position's format, which is too slow for the whole list.
  for (let index = 0; index < positions.length; index++) {
    const { lat, lng } = positions[index];
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
  }
  return { south, west, north, east };
}

export function getBoundsCenter({ south, west, north, east }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function getBoundsSize({ south, west, north, east }) {
  const heightMeters = (north - south) * METERS_PER_DEGREE;
  const widthMeters = (east - west) * METERS_PER_DEGREE * Math.cos(toRad((south + north) / 2));
  return { heightMeters, widthMeters, extentMeters: Math.max(heightMeters, widthMeters) };
}

/** The degrees from `lat` to the nearest edge of the bounds; 0 inside them. */
export function getLatitudeGap(lat, { south, north }) {
  return Math.max(0, south - lat, lat - north);
}

/** The degrees from `lng` to the nearest edge of the bounds, also across the antimeridian. */
export function getLongitudeGap(lng, { west, east }) {
  const centerOffset = Math.abs(lng - (west + east) / 2) % 360;
  return Math.max(0, Math.min(centerOffset, 360 - centerOffset) - (east - west) / 2);
}
