// Each leaf keeps its names and addresses as one normalized string, so a query is a native
// substring scan. A word index would take seconds to build for a full list on a phone, and would
// not find a term inside a compound word ("bibliotek" in "Stadsbiblioteket").

import { normalizeSearchText } from "../normalizeSearchText";
import { forEachInSlices } from "./forEachInSlices";
import { isLeaf, traverseQuadtree } from "./quadtree";
import { createSubstringFilter, mayContainTerm } from "./substringFilter";

const documentsByLeaf = new WeakMap();

/** The text has one line per access point; `lineEnds` holds the offsets of the line feeds. */
function createDocument(accessPoints) {
  const text = normalizeSearchText(
    accessPoints
      .map(({ name, addressText }) => `${name} ${addressText}`.replaceAll("\n", " "))
      .join("\n"),
  );
  let offset = -1;
  const lineEnds = text.split("\n").map((line) => (offset += line.length + 1));
  return { text, lineEnds, substringFilter: null, unmatchedTerms: null };
}

function getDocument(leaf) {
  if (!documentsByLeaf.has(leaf)) documentsByLeaf.set(leaf, createDocument(leaf.accessPoints));
  return documentsByLeaf.get(leaf);
}

function prepareLeaf(leaf) {
  const document = getDocument(leaf);
  document.substringFilter ??= createSubstringFilter(document.text);
}

/** Builds the filters that let a query skip most leaves. Queries are correct without them. */
export function prepareTextSearch(root) {
  return forEachInSlices(traverseQuadtree(root), (node) => isLeaf(node) && prepareLeaf(node));
}

/** @returns {string[]} The normalized terms, longest (usually rarest) first. */
export function parseSearchTerms(query) {
  const terms = normalizeSearchText(query).match(/[^\s,.'-]+/g) ?? [];
  return terms.sort((left, right) => right.length - left.length);
}

function findMatchingLines({ text, lineEnds }, terms) {
  const lineIndexes = [];
  let lineIndex = 0;
  while (lineIndex < lineEnds.length) {
    const lineStart = lineIndex === 0 ? 0 : lineEnds[lineIndex - 1];
    let furthestOffset = 0;
    for (const term of terms) {
      const offset = text.indexOf(term, lineStart);
      if (offset === -1) return lineIndexes;
      if (offset > furthestOffset) furthestOffset = offset;
    }
    if (furthestOffset < lineEnds[lineIndex]) lineIndexes.push(lineIndex++);
    // No line before the furthest occurrence can contain every term.
    while (lineEnds[lineIndex] < furthestOffset) lineIndex++;
  }
  return lineIndexes;
}

function isKnownMismatch({ substringFilter, unmatchedTerms }, terms) {
  // Typing only narrows a query, so a leaf without a match is not scanned for the next keystroke.
  const isImplied = (previousTerm) => terms.some((term) => term.includes(previousTerm));
  if (unmatchedTerms?.every(isImplied)) return true;

  return substringFilter !== null && terms.some((term) => !mayContainTerm(substringFilter, term));
}

/** Returns the leaf's access points whose name or address contains each of `terms`. */
export function findTextMatches(leaf, terms) {
  if (terms.length === 0) return leaf.accessPoints;

  const document = getDocument(leaf);
  if (isKnownMismatch(document, terms)) return [];

  const lineIndexes = findMatchingLines(document, terms);
  if (lineIndexes.length === 0) document.unmatchedTerms = terms;
  return lineIndexes.map((lineIndex) => leaf.accessPoints[lineIndex]);
}
