import { SHADOWS } from "~/theme";

/** Separates a control from the map. On the dark map a shadow is invisible, so it gets an outline. */
export function getFloatingStyle({ dark }) {
  return { boxShadow: dark ? "0 0 0 1px rgba(255, 255, 255, 0.16)" : SHADOWS.floating };
}
