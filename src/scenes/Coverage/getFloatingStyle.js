import { SHADOWS } from "~/theme";

/** Separates a control from the map. On the dark map a shadow is invisible, so it gets an outline. */
export function getFloatingStyle({ dark }) {
  return { boxShadow: dark ? SHADOWS.floatingOnDark : SHADOWS.floating };
}
