import { getSectionLength } from "./sections.js";

/** @typedef {import("./sections.js").Section & { maneuver: string, bearing: number }} Step */

// Going straight on, a way shorter than this gets no instruction of its own.
const MIN_STRAIGHT_STEP_METERS = 80;

const isStairs = (step) => step.kind === "steps";
const isShortStep = (step) => getSectionLength(step) < MIN_STRAIGHT_STEP_METERS;
const isLevelAndStraight = (step) => step.maneuver === "straight" && !isStairs(step);

function continuesSameWay(previous, step) {
  if (previous.name !== step.name || isStairs(previous) !== isStairs(step)) return false;
  if (step.maneuver === "straight") return true;
  return step.name !== null && step.forkSide === null && step.maneuver.startsWith("slight");
}

function isShortContinuation(previous, step) {
  const isStreetAfterStairs =
    isStairs(previous) && step.name !== null && step.name !== previous.name;
  return isLevelAndStraight(step) && isShortStep(step) && !isStreetAfterStairs;
}

/** A crossing or link that leads straight to the way of `step`. */
function isUnnamedApproach(previous, step) {
  return (
    previous.name === null &&
    !isStairs(previous) &&
    isShortStep(previous) &&
    isLevelAndStraight(step)
  );
}

/** An unnamed way, such as a square, between two parts of one street. */
function isGapInStreet(previous, step, next) {
  if (step.name !== null || next?.name !== previous.name || isStairs(previous)) return false;
  return isLevelAndStraight(step) && isLevelAndStraight(next);
}

function extendStep(previous, step) {
  const isMainWay = step.name !== null || getSectionLength(step) > getSectionLength(previous);
  if (isMainWay && isUnnamedApproach(previous, step)) {
    previous.name = step.name;
    previous.kind = step.kind;
  }
  previous.endMeters = step.endMeters;
}

function mergeAdjacentSteps(steps, mergeRules) {
  const merged = [steps[0]];
  for (let index = 1; index < steps.length; index++) {
    const previous = merged.at(-1);
    const step = steps[index];
    if (mergeRules.some((shouldMerge) => shouldMerge(previous, step, steps[index + 1]))) {
      extendStep(previous, step);
    } else {
      merged.push(step);
    }
  }
  return merged;
}

/**
 * Merges each step that needs no maneuver into the one before it. Mutates the steps.
 *
 * @param {Step[]} steps
 */
export function mergeSteps(steps) {
  // The other rules judge a way by its whole length, so its parts are joined first.
  const wholeWays = mergeAdjacentSteps(steps, [continuesSameWay]);
  return mergeAdjacentSteps(wholeWays, [
    continuesSameWay,
    isShortContinuation,
    isUnnamedApproach,
    isGapInStreet,
  ]);
}
