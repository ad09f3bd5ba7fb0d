import fc from "fast-check";

import { buildAccessPoint } from "../../../tests/support/accessPoints";
import { normalizeSearchText } from "../normalizeSearchText";
import { createQuadtree } from "./quadtree";
import { findTextMatches, parseSearchTerms } from "./textSearch";

const ACCESS_POINTS = [
  buildAccessPoint({ id: "cafe", name: "Harbour Café", addressText: "3 Quay Road" }),
  buildAccessPoint({
    id: "library",
    name: "Stadsbiblioteket",
    addressText: "Götaplatsen 3\nFloor 2",
  }),
  buildAccessPoint({ id: "church", name: "St Mary’s (north)", addressText: "" }),
];

it.each([
  ["CAFE", ["cafe"]],
  ["hárbour", ["cafe"]],
  ["gotaplatsen", ["library"]],
  ["bibliotek", ["library"]],
  ["  quay,  harbour ", ["cafe"]],
  ["st. mary's", ["church"]],
  ["(north", ["church"]],
  ["3", ["cafe", "library"]],
  ["harbour bibliotek", []],
  [" ", ["cafe", "library", "church"]],
])("matches the query %j with %j", (query, expectedIds) => {
  const matches = findTextMatches(createQuadtree(ACCESS_POINTS), parseSearchTerms(query));

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

it("agrees with a check of each access point, whichever queries came before", () => {
  const createTextArbitrary = (maxLength) =>
    fc.string({ unit: fc.constantFrom(..."abÅßs \n"), maxLength });
  const namesArbitrary = fc.array(createTextArbitrary(8));
  const property = fc.property(
    namesArbitrary,
    fc.array(createTextArbitrary(4)),
    (names, queries) => {
      const leaf = createQuadtree(names.map((name) => buildAccessPoint({ name, addressText: "" })));
      const termLists = queries.map(parseSearchTerms);

      const results = termLists.map((terms) =>
        findTextMatches(leaf, terms).map(({ name }) => name),
      );

      expect(results).toEqual(
        termLists.map((terms) =>
          names.filter((name) => terms.every((term) => normalizeSearchText(name).includes(term))),
        ),
      );
    },
  );
  fc.assert(property, { seed: 4, numRuns: 500 });
});
