import { getSectionLength } from "./sections.js";

// About the width of a street with its sidewalks.
const MIN_SECTION_METERS = 15;
const MIN_STAIRS_METERS = 5;
const MAX_JOG_METERS = 30;

function isShortSection(section) {
  const minLength = section.kind === "steps" ? MIN_STAIRS_METERS : MIN_SECTION_METERS;
  return getSectionLength(section) < minLength;
}

/** Selects the longest of consecutive short sections until no gap exceeds MAX_JOG_METERS. */
function selectFromShortRun(run) {
  if (run.length === 0 || run.at(-1).endMeters - run[0].startMeters <= MAX_JOG_METERS) return [];
  const lengths = run.map(getSectionLength);
  const index = lengths.indexOf(Math.max(...lengths));
  return [
    ...selectFromShortRun(run.slice(0, index)),
    run[index],
    ...selectFromShortRun(run.slice(index + 1)),
  ];
}

/**
 * Omits the short sections that make up a street corner or a change of sidewalk, so that the turn
 * there is measured between the sections before and after.
 */
export function omitJogs(sections) {
  const selected = [];
  let shortRun = [];
  for (const section of sections) {
    if (isShortSection(section)) {
      shortRun.push(section);
    } else {
      selected.push(...selectFromShortRun(shortRun), section);
      shortRun = [];
    }
  }
  selected.push(...selectFromShortRun(shortRun));
  return selected;
}
