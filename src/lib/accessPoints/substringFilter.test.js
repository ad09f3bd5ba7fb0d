import fc from "fast-check";

import { createSubstringFilter, mayContainTerm } from "./substringFilter";

it("never excludes a substring of its text", () => {
  const texts = fc.string({ unit: "binary" });

  fc.assert(
    fc.property(texts, texts, texts, (prefix, term, suffix) => {
      expect(mayContainTerm(createSubstringFilter(prefix + term + suffix), term)).toBe(true);
    }),
    { seed: 1 },
  );
});

it("excludes a term that its text lacks", () => {
  expect(mayContainTerm(createSubstringFilter("central library"), "airport")).toBe(false);
});
