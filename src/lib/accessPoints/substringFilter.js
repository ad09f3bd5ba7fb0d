// A Bloom filter of a text's 5-character substrings. The hash is rolling: after five shifts of 3
// bits, the mask has dropped a character.

const GRAM_LENGTH = 5;
const HASH_MASK = 2 ** 15 - 1;

const appendToHash = (hash, charCode) => ((hash << 3) ^ charCode) & HASH_MASK;

export function createSubstringFilter(text) {
  const filter = new Uint8Array(HASH_MASK + 1);
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = appendToHash(hash, text.charCodeAt(index));
    filter[hash] = 1;
  }
  return filter;
}

/** False proves that the filter's text lacks `term`; true proves nothing. */
export function mayContainTerm(filter, term) {
  let hash = 0;
  for (let index = 0; index < term.length; index++) {
    hash = appendToHash(hash, term.charCodeAt(index));
    if (index >= GRAM_LENGTH - 1 && filter[hash] === 0) return false;
  }
  return true;
}
