import fc from "fast-check";

import { createFaqSearch } from "./createFaqSearch";

const searchFaq = createFaqSearch([
  { id: "cafe", question: "Is there Wi-Fi in the café?", answer: "Yes, use your password." },
  { id: "password", question: "Why won’t my password work?", answer: "Turn auto-join on." },
]);

const findIds = (queryText) => searchFaq(queryText).map((item) => item.id);

it.each([
  ["ignores case and accents", "CAFE", ["cafe"]],
  ["ignores accents in the query", "wörk", ["password"]],
  ["matches prefixes, questions before answers", "pass", ["password", "cafe"]],
  ["requires every word", "password caf", ["cafe"]],
  ["matches a word typed without its hyphen", "wifi", ["cafe"]],
  ["matches a part of a hyphenated word", "join", ["password"]],
  ["matches either apostrophe", "won't", ["password"]],
  ["finds every item for a query without words", " ? ", ["cafe", "password"]],
  ["finds nothing for an unknown word", "roaming", []],
])("%s", (_behavior, queryText, expectedIds) => {
  expect(findIds(queryText)).toEqual(expectedIds);
});

it("does not throw for any text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (queryText) => {
      expect(() => findIds(queryText)).not.toThrow();
    }),
    { seed: 1 },
  );
});
