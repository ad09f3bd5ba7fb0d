import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { darkColors, lightColors } from "./colors";
import { FONT_FAMILIES } from "./typography";

const fonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal", letterSpacing: 0 },
});

function createTheme(paperTheme, colors) {
  return { ...paperTheme, fonts, colors: { ...paperTheme.colors, ...colors } };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);
