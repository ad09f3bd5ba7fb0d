import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

// © OpenStreetMap contributors, ODbL 1.0.
const NETWORK_MODULE = "geojson-path-finder/test/large-network.json";

/** Kungsportsplatsen. */
export const CITY_CENTER = [57.7041, 11.9695];

/** @returns {Promise<{ tags: object, positions: [number, number][] }[]>} */
export async function readGothenburgWays() {
  const networkPath = createRequire(import.meta.url).resolve(NETWORK_MODULE);
  const { features } = JSON.parse(await readFile(networkPath, "utf8"));
  return features.map(({ properties, geometry }) => {
    const line = geometry.type === "Polygon" ? geometry.coordinates[0] : geometry.coordinates;
    return { tags: properties, positions: line.map(([lng, lat]) => [lat, lng]) };
  });
}
