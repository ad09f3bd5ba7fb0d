export { useTheme } from "react-native-paper";

export { TONES } from "./colors";
export { defineStyles } from "./defineStyles";
export * from "./metrics";
export { darkTheme, lightTheme } from "./themes";
export * from "./typography";
