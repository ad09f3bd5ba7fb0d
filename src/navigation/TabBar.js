import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { CONTENT_COLUMN, defineStyles } from "~/theme";

// The icons of selected tabs. An unselected tab uses the "-outline" variant.
const TAB_ICONS = {
  Home: "home",
  Coverage: "map-marker-radius",
  Faq: "help-circle",
  Account: "account-circle",
};

function TabButton({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${routeName}`);
  const color = isSelected ? "primary" : "onSurfaceVariant";
  const icon = isSelected ? TAB_ICONS[routeName] : `${TAB_ICONS[routeName]}-outline`;

  return (
    <Pressable
      accessibilityRole="tab"
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={icon} color={color} />
      </View>
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

/** @param {import("@react-navigation/bottom-tabs").BottomTabBarProps} props */
export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View testID="navigation-tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View accessibilityRole="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: 1,
  },
  tabs: { ...CONTENT_COLUMN, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 1, paddingTop: 8, paddingBottom: 4 },
  pressedTab: { opacity: 0.6 },
  indicator: {
    alignItems: "center",
    justifyContent: "center",
    width: 60,
    height: 32,
    borderRadius: 16,
    overflow: "hidden",
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
