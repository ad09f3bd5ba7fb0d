import { hex as getContrastRatio } from "wcag-contrast";

import { darkColors, lightColors, TONES } from "./colors";

const TEXT_PAIRS = [
  ...["onSurface", "onSurfaceVariant", "primary", "success", "error"].flatMap((foreground) => [
    [foreground, "surface"],
    [foreground, "background"],
  ]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ["onPrimary", "primary"],
  ["onHeader", "header"],
  ["inverseOnSurface", "inverseSurface"],
  ["onSurfaceVariant", "outlineVariant"],
];

const CONTROL_PAIRS = [
  ["outline", "surface"],
  ["primary", "primaryContainerStrong"],
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("WCAG AA contrast of the %s theme", (_themeName, colors) => {
  it.each(TEXT_PAIRS)("gives %s text on %s at least 4.5:1", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(CONTROL_PAIRS)("gives %s graphics on %s at least 3:1", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
