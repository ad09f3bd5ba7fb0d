import MiniSearch from "minisearch";

import { normalizeSearchText } from "~/lib/normalizeSearchText";

const splitIntoWords = MiniSearch.getDefault("tokenize");

/** Joins words across hyphens and apostrophes, so that "wifi" finds "Wi-Fi" and "wont" "won’t". */
function tokenizeQuery(text) {
  return splitIntoWords(text.replace(/[-'’]/g, ""));
}

/** Indexes the parts of joined words as well, so that "join" finds "auto-join". */
function tokenizeField(text) {
  return [...tokenizeQuery(text), ...splitIntoWords(text)];
}

/**
 * @template {{ id: string, question: string, answer: string }} Item
 * @param {Item[]} items
 * @returns {(queryText: string) => Item[]} Finds the items that have a word starting with each
 *   word of the query, best match first. A query without words finds every item.
 */
export function createFaqSearch(items) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const index = new MiniSearch({
    fields: ["question", "answer"],
    tokenize: tokenizeField,
    processTerm: normalizeSearchText,
    searchOptions: {
      tokenize: tokenizeQuery,
      prefix: true,
      combineWith: "AND",
      boost: { question: 3 },
    },
  });
  index.addAll(items);

  return function searchFaq(queryText) {
    if (!tokenizeQuery(queryText).some(Boolean)) return items;
    return index.search(queryText).map((result) => itemsById.get(result.id));
  };
}
