const MAX_STRAIGHT_DEGREES = 30;
const MAX_SLIGHT_DEGREES = 55;
const MAX_REGULAR_DEGREES = 130;
const MAX_SHARP_DEGREES = 170;

/**
 * @param {number} turnDegrees Negative to the left.
 * @param {"left" | "right" | null} [forkSide] Makes a slight turn of a nearly straight branch.
 */
export function classifyTurn(turnDegrees, forkSide) {
  const magnitude = Math.abs(turnDegrees);
  const isLeft = turnDegrees < 0;
  if (magnitude <= MAX_STRAIGHT_DEGREES) return forkSide ? `slight_${forkSide}` : "straight";
  if (magnitude <= MAX_SLIGHT_DEGREES) return isLeft ? "slight_left" : "slight_right";
  if (magnitude <= MAX_REGULAR_DEGREES) return isLeft ? "left" : "right";
  if (magnitude <= MAX_SHARP_DEGREES) return isLeft ? "sharp_left" : "sharp_right";
  return "u_turn";
}
