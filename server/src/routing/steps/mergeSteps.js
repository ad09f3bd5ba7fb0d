import { getSectionLength } from "./sections.js";

// Going straight on, a way shorter than this is not worth an instruction of its own.
const MIN_STRAIGHT_STEP_METERS = 80;

const isStairs = (step) => step.kind === "steps";
const isShortStep = (step) => getSectionLength(step) < MIN_STRAIGHT_STEP_METERS;

function continuesSameWay(step, nextStep) {
  if (step.name !== nextStep.name || isStairs(step) !== isStairs(nextStep)) return false;
  if (nextStep.maneuver === "straight") return true;
  return nextStep.maneuver.startsWith("slight") && (step.name !== null || isStairs(step));
}

function isShortContinuation(step) {
  return step.maneuver === "straight" && isShortStep(step) && !isStairs(step);
}

function isUnnamedApproach(step, nextStep) {
  if (isStairs(step) || isStairs(nextStep)) return false;
  return nextStep.maneuver === "straight" && step.name === null && isShortStep(step);
}

function mergeAdjacent(steps, shouldMerge) {
  const merged = [];
  for (const nextStep of steps) {
    const step = merged.at(-1);
    if (step && shouldMerge(step, nextStep)) {
      if (isUnnamedApproach(step, nextStep)) {
        step.name = nextStep.name;
        step.kind = nextStep.kind;
      }
      step.endMeters = nextStep.endMeters;
    } else {
      merged.push(nextStep);
    }
  }
  return merged;
}

export function mergeSteps(steps) {
  return mergeAdjacent(
    mergeAdjacent(steps, continuesSameWay),
    (step, nextStep) =>
      continuesSameWay(step, nextStep) ||
      isShortContinuation(nextStep) ||
      isUnnamedApproach(step, nextStep),
  );
}
