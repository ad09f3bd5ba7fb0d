// World coordinates are Web Mercator pixels at zoom 16. A camera is `{ x, y, scale }`: the world
// point at the center of the padded frame, and the screen points per world pixel.

const WORLD_SIZE = 256 * 2 ** 16;
const MIN_SCALE = 2 ** (3 - 16);
const MAX_SCALE = 2 ** (20 - 16);

export function projectPosition({ lat, lng }) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng / 360) * WORLD_SIZE, y: (-mercatorY / (2 * Math.PI)) * WORLD_SIZE };
}

const toLatitude = (y) => (Math.atan(Math.sinh((-y / WORLD_SIZE) * 2 * Math.PI)) * 180) / Math.PI;
const toLongitude = (x) => (x / WORLD_SIZE) * 360;
const clampScale = (scale) => Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));

export function fitCamera({ latitude, longitude, latitudeDelta, longitudeDelta }, frame) {
  const northWest = projectPosition({
    lat: latitude + latitudeDelta / 2,
    lng: longitude - longitudeDelta / 2,
  });
  const southEast = projectPosition({
    lat: latitude - latitudeDelta / 2,
    lng: longitude + longitudeDelta / 2,
  });
  const scale = Math.min(
    frame.width / (southEast.x - northWest.x),
    frame.height / (southEast.y - northWest.y),
  );
  return {
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
    scale: clampScale(scale),
  };
}

export function getVisibleRegion({ x, y, scale }, frame) {
  const north = toLatitude(y - frame.height / 2 / scale);
  const south = toLatitude(y + frame.height / 2 / scale);
  return {
    latitude: (north + south) / 2,
    longitude: toLongitude(x),
    latitudeDelta: north - south,
    longitudeDelta: toLongitude(frame.width / scale),
  };
}

export function panCamera({ x, y, scale }, deltaX, deltaY) {
  return { x: x - deltaX / scale, y: y - deltaY / scale, scale };
}

export function zoomCamera(camera, factor) {
  return { ...camera, scale: clampScale(camera.scale * factor) };
}

export function toScreenPoint({ x, y }, camera, frame) {
  return {
    x: (x - camera.x) * camera.scale + frame.width / 2,
    y: (y - camera.y) * camera.scale + frame.top + frame.height / 2,
  };
}
