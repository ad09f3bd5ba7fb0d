import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { darkTheme, lightTheme } from "./themes";

/**
 * Creates a hook that returns a component's styles for the active theme.
 *
 * @template Styles
 * @param {(theme: typeof lightTheme) => Styles} getStyles
 * @returns {() => Styles}
 */
export function defineStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(lightTheme));
  const darkStyles = StyleSheet.create(getStyles(darkTheme));

  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
