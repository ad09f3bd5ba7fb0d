import { useWindowDimensions } from "react-native";

const MIN_SIDE_BY_SIDE_WIDTH = 340;

/** True when the screen is too narrow, at the user's font scale, for a control beside text. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
