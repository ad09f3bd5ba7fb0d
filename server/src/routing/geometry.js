/** @typedef {[lat: number, lng: number]} Position In degrees. */

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat) {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns `[x, y, z]` in meters from the centre of a spherical Earth. */
export function toCartesian([lat, lng]) {
  const axisDistance = EARTH_RADIUS_METERS * getLongitudeScale(lat);
  return [
    axisDistance * Math.cos(lng * RADIANS_PER_DEGREE),
    axisDistance * Math.sin(lng * RADIANS_PER_DEGREE),
    EARTH_RADIUS_METERS * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** Returns the chord length in meters, which is within 1 cm of the great circle up to 20 km. */
export function measureDistance(from, to) {
  const [fromX, fromY, fromZ] = toCartesian(from);
  const [toX, toY, toZ] = toCartesian(to);
  return Math.sqrt((toX - fromX) ** 2 + (toY - fromY) ** 2 + (toZ - fromZ) ** 2);
}

/** Returns degrees clockwise from north, in [0, 360), between two nearby positions. */
export function measureBearing(from, to) {
  const east = (to[1] - from[1]) * getLongitudeScale(from[0]);
  const north = to[0] - from[0];
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the change of bearing in degrees, from -180 (left) to 180 (right). */
export function measureTurn(fromBearing, toBearing) {
  const difference = toBearing - fromBearing;
  return difference - 360 * Math.round(difference / 360);
}

export function interpolatePosition(from, to, fraction) {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}
