import { toRad } from "geolib";

import { getBounds, getBoundsCenter, METERS_PER_DEGREE } from "./bounds";

/**
 * A map viewport, in the format of react-native-maps.
 *
 * @typedef {{ latitude: number, longitude: number, latitudeDelta: number, longitudeDelta: number }} Region
 */

const MARGIN_FACTOR = 1.4;
const MAX_MERCATOR_LATITUDE = 85;

/** @returns {Region} A region that shows `bounds` with a margin, at least `minSpanMeters` wide. */
export function getRegionForBounds(bounds, minSpanMeters) {
  const { lat, lng } = getBoundsCenter(bounds);
  const minDelta = minSpanMeters / METERS_PER_DEGREE;
  const latitudeDelta = Math.max((bounds.north - bounds.south) * MARGIN_FACTOR, minDelta);
  const longitudeDelta = Math.max(
    (bounds.east - bounds.west) * MARGIN_FACTOR,
    minDelta / Math.cos(toRad(lat)),
  );
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: Math.min(latitudeDelta, 2 * Math.abs(MAX_MERCATOR_LATITUDE - Math.abs(lat))),
    longitudeDelta: Math.min(longitudeDelta, 180),
  };
}

/** @returns {Region} */
export function getRegionForPositions(positions, minSpanMeters) {
  return getRegionForBounds(getBounds(positions), minSpanMeters);
}
