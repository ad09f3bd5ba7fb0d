export const MAX_STRAIGHT_DEGREES = 30;
export const MAX_SLIGHT_DEGREES = 55;
const MAX_REGULAR_DEGREES = 130;
const MAX_SHARP_DEGREES = 170;

/**
 * @param {number} turnDegrees Negative to the left.
 * @param {"left" | "right" | null} [forkSide] Makes a slight turn of a nearly straight branch.
 */
export function classifyTurn(turnDegrees, forkSide) {
  const magnitude = Math.abs(turnDegrees);
  const side = turnDegrees < 0 ? "left" : "right";
  if (magnitude <= MAX_STRAIGHT_DEGREES) return forkSide ? `slight_${forkSide}` : "straight";
  if (magnitude <= MAX_SLIGHT_DEGREES) return `slight_${side}`;
  if (magnitude <= MAX_REGULAR_DEGREES) return side;
  if (magnitude <= MAX_SHARP_DEGREES) return `sharp_${side}`;
  return "u_turn";
}
