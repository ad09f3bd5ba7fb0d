import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN, defineStyles } from "~/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

/**
 * @param {{
 *   title: string,
 *   onBack?: () => void,
 *   leading?: import("react").ReactNode,
 *   trailing?: import("react").ReactNode,
 *   children?: import("react").ReactNode,
 * }} props `children` are rendered below the title row.
 */
export function Header({ title, onBack, leading, trailing, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View testID="common-header" style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        <View style={styles.row}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              color="onHeader"
              label={t("common.back")}
              onPress={onBack}
              style={styles.backButton}
            />
          )}
          {leading}
          <Text variant="header" color="onHeader" accessibilityRole="header" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  column: { ...CONTENT_COLUMN, paddingHorizontal: 16 },
  row: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: 56 },
  backButton: { marginLeft: -12, marginRight: -6 },
  title: { flex: 1 },
}));
