import { Text as NativeText } from "react-native";

import { FONT_FAMILIES, TEXT_VARIANTS, useTheme } from "~/theme";

// Large text grows less than body text, as in both platforms' own type scales.
const MAX_FONT_SCALES = { figure: 1.3, figureUnit: 1.3, headline: 1.4, header: 1.5 };

/**
 * @param {import("react-native").TextProps & {
 *   variant?: keyof typeof TEXT_VARIANTS,
 *   color?: import("~/theme/colors").ColorName,
 *   weight?: keyof typeof FONT_FAMILIES,
 *   align?: "center" | "right",
 * }} props
 */
export function Text({ variant = "body", color = "onSurface", weight, align, style, ...props }) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...props}
    />
  );
}
