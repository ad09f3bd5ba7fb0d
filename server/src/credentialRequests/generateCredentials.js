import { randomInt } from "node:crypto";

// Lower case only, and without the characters that look alike: i, l, 1, o and 0.
const CHARACTER_CLASSES = {
  C: "bdfghjkmnprstvz",
  V: "aeu",
  L: "abcdefghjkmnpqrstuvwxyz",
  D: "23456789",
};

function fillPattern(pattern) {
  return pattern.replace(/[CVLD]/g, (className) => {
    const characters = CHARACTER_CLASSES[className];
    return characters[randomInt(characters.length)];
  });
}

/** Returns a pronounceable name such as "makure482", one of 46 million. */
export function generateUsername() {
  return fillPattern("CVCVCVDDD");
}

/** Returns a password such as "kqmx-wtab-hzer-4827", with 66 bits of entropy. */
export function generatePassword() {
  return fillPattern("LLLL-LLLL-LLLL-DDDD");
}
