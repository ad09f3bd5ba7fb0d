import { toRad } from "geolib";

import { getBounds, getBoundsCenter, METERS_PER_DEGREE } from "./bounds";
import { findNearestAccessPoints } from "./findNearestAccessPoints";

/**
 * A map viewport, in the format of react-native-maps.
 *
 * @typedef {{ latitude: number, longitude: number, latitudeDelta: number, longitudeDelta: number }} Region
 */

const MARGIN_FACTOR = 1.4;
const MAX_MERCATOR_LATITUDE = 85;
const STREET_SPAN_METERS = 450;
const MAX_NEARBY_DISTANCE_METERS = 50_000;

function scaleRegion(region, scale) {
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...region,
    latitudeDelta: latitudeDelta * scale,
    longitudeDelta: longitudeDelta * scale,
  };
}

/** @returns {Region} A region that shows `bounds` with a margin, at least `minSpanMeters` wide. */
function getRegionForBounds(bounds, minSpanMeters) {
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

/** @returns {Region} The surroundings of `position` out to its nearest access point, or else the service region. */
export function getInitialRegion({ quadtree, serviceRegion }, position) {
  const [nearest] = position
    ? findNearestAccessPoints(quadtree, { origin: position, limit: 1 })
    : [];
  if (!nearest || nearest.distanceMeters > MAX_NEARBY_DISTANCE_METERS) {
    return getRegionForBounds(serviceRegion, STREET_SPAN_METERS);
  }
  return getRegionForPositions(
    [position],
    Math.max(STREET_SPAN_METERS, 2 * nearest.distanceMeters * MARGIN_FACTOR),
  );
}

/** @returns {Region} Centered on `position`, at the zoom of `region` or at street level if closer. */
export function centerRegion(region, position) {
  const streetRegion = getRegionForPositions([position], STREET_SPAN_METERS);
  const scale = Math.min(1, region.longitudeDelta / streetRegion.longitudeDelta);
  // The region is flat so that its width sets the zoom, whatever height the sheet leaves.
  return scaleRegion({ ...streetRegion, latitudeDelta: streetRegion.latitudeDelta / 8 }, scale);
}

/** @returns {Region} Fits a cluster's `bounds`, and is at least one zoom level closer than `region`. */
export function getClusterRegion(region, bounds) {
  const fittedRegion = getRegionForBounds(bounds, 0);
  const spanRatio = Math.max(
    fittedRegion.latitudeDelta / region.latitudeDelta,
    fittedRegion.longitudeDelta / region.longitudeDelta,
  );
  return scaleRegion(fittedRegion, Math.min(1, 0.5 / spanRatio));
}
