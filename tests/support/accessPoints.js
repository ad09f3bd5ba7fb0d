import fc from "fast-check";

export const PROPERTY_OPTIONS = { seed: 4, numRuns: 30 };

export function buildAccessPoint(fields) {
  return {
    id: "ap-1",
    name: "Library",
    lat: 57.7,
    lng: 11.97,
    addressText: "1 Market Street",
    likelihood: "high",
    ...fields,
  };
}

/** A square grid with `stepDegrees` between neighbors, whose south-west corner is 57.7, 11.97. */
export function buildAccessPointGrid(sideCount, stepDegrees) {
  return Array.from({ length: sideCount ** 2 }, (_, index) =>
    buildAccessPoint({
      id: `ap-${index}`,
      lat: 57.7 + Math.floor(index / sideCount) * stepDegrees,
      lng: 11.97 + (index % sideCount) * stepDegrees,
    }),
  );
}

export function buildFeedPage(fields) {
  return {
    items: [],
    deletedIds: [],
    cursor: "end",
    hasMore: false,
    totalCount: fields?.items?.length ?? 0,
    serviceRegion: { south: 57.6, west: 11.8, north: 57.8, east: 12.1 },
    ...fields,
  };
}

const createDegreesArbitrary = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((value) => value / 1e4);

/** Mixes the whole world, one city, and one repeated coordinate. */
export const positionArbitrary = fc.oneof(
  fc.record({ lat: createDegreesArbitrary(-90, 90), lng: createDegreesArbitrary(-180, 180) }),
  fc.record({ lat: createDegreesArbitrary(57.5, 57.75), lng: createDegreesArbitrary(11.75, 12) }),
  fc.constant({ lat: 57.7, lng: 11.97 }),
);

// Lists are sampled from a seed, since fast-check's own arrays are too short to split a quadtree.
export const accessPointListArbitrary = fc
  .record({ seed: fc.integer(), numRuns: fc.integer({ min: 1, max: 3000 }) })
  .map((parameters) =>
    fc
      .sample(positionArbitrary, parameters)
      .map((position, index) => buildAccessPoint({ id: `ap-${index}`, ...position })),
  );
