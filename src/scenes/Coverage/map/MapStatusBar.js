import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { defineStyles, useTheme } from "~/theme";

/** Keeps the status bar legible without a header: it contrasts with the map, which fades under it. */
export function MapStatusBar() {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={styles.scrim}>
      {isFocused && <StatusBar style={dark ? "light" : "dark"} />}
      <Svg width="100%" height={insets.top + 16}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.4" stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
}));
