import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";

export const FONT_ASSETS = {
  OpenSans_400Regular,
  OpenSans_600SemiBold,
  OpenSans_700Bold,
  MaterialDesignIcons,
};

// Each weight is its own family: Android falls back to the system font when `fontWeight` is
// combined with a font loaded at run time.
export const FONT_FAMILIES = {
  regular: "OpenSans_400Regular",
  semibold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
};

export const TEXT_VARIANTS = {
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 42 },
  // Nested in a figure. Android applies a nested line height to the whole line, so the two match.
  figureUnit: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 42 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 34 },
  header: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 28 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 17 },
};
