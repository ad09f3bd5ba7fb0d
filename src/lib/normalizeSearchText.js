// Characters that Unicode does not decompose, and what users type in their stead.
const EQUIVALENTS = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  ς: "σ",
  "’": "'",
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(EQUIVALENTS).join("")}]`, "g");
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case and without accents. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_ACCENTS, "")
    .replace(REPLACEABLE_CHARACTERS, (character) => EQUIVALENTS[character]);
}
