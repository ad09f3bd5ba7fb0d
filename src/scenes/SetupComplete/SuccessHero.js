import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "~/components/Icon";
import { SignalRings } from "~/components/SignalRings";
import { Text } from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useIsNarrowLayout } from "~/components/useIsNarrowLayout";
import { defineStyles, RADII } from "~/theme";

export function SuccessHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(t("setup.complete.title"));

  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <SignalRings>
        <View style={[styles.content, isNarrow && styles.narrowContent]}>
          {!isNarrow && (
            <View style={styles.badge}>
              <Icon name="check-bold" size={46} color="success" />
            </View>
          )}
          <Text variant="headline" color="onHeader" align="center" accessibilityRole="header">
            {t("setup.complete.title")}
          </Text>
          <Text color="onHeader" align="center" maxFontSizeMultiplier={1.4}>
            {t("setup.complete.message")}
          </Text>
        </View>
      </SignalRings>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  hero: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    overflow: "hidden",
  },
  content: { alignItems: "center", paddingHorizontal: 16, paddingVertical: 40 },
  narrowContent: { paddingVertical: 16 },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: 84,
    height: 84,
    marginBottom: 16,
    backgroundColor: colors.surface,
    borderRadius: RADII.pill,
  },
}));
