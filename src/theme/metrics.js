export const RADII = { field: 12, button: 14, notice: 16, card: 20, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 48;

const MAX_CONTENT_WIDTH = 560;

export const SHADOWS = {
  card: "0 1px 2px rgba(13, 23, 34, 0.07)",
  floating: "0 2px 8px rgba(13, 23, 34, 0.16)",
  floatingOnDark: "0 0 0 1px rgba(255, 255, 255, 0.16)",
  pin: "0 1px 4px rgba(13, 23, 34, 0.35)",
};

/** Centres a column and limits its width on tablets. */
export const CONTENT_COLUMN = { alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH };
