import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Logo } from "~/components/Logo";
import { SignalRings } from "~/components/SignalRings";
import { Text } from "~/components/Text";
import { defineStyles } from "~/theme";

import { Skyline } from "./Skyline";

// Below this window height the illustration would push the buttons off the screen.
const MIN_HEIGHT_FOR_SKYLINE = 660;

export function Hero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasSkyline = height >= MIN_HEIGHT_FOR_SKYLINE;

  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <View style={styles.brandArea}>
        <SignalRings>
          <View style={hasSkyline ? styles.brand : styles.compactBrand}>
            <Logo size={hasSkyline ? 84 : 44} />
            <Text variant="figure" color="onHeader">
              {t("common.appName")}
            </Text>
          </View>
        </SignalRings>
      </View>
      {hasSkyline && (
        <View>
          <Skyline width={width} height={Math.min(260, (height - 540) / 2)} />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  hero: { flexGrow: 1, backgroundColor: colors.header, overflow: "hidden" },
  brandArea: { flexGrow: 1, justifyContent: "center", paddingVertical: 8 },
  brand: { alignItems: "center" },
  compactBrand: { flexDirection: "row", alignItems: "center", gap: 10 },
}));
