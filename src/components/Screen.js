import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN, defineStyles } from "~/theme";

// Leaves room under the caret for the rest of the focused field and its helper text.
const CARET_CLEARANCE = 48;

/**
 * A scrolling page. `footer` stays at the bottom, above the keyboard and the home indicator.
 * `footerNotice` reports the result of the footer's action, where no scroll position can hide it.
 *
 * @param {import("react-native").ScrollViewProps & {
 *   header?: import("react").ReactNode,
 *   footer?: import("react").ReactNode,
 *   footerNotice?: import("react").ReactNode,
 *   variant?: "cards" | "form",
 * }} props
 */
export function Screen({
  header,
  footer,
  footerNotice,
  variant = "cards",
  children,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentClipped = contentHeight > viewportHeight + 1;
  const isForm = variant === "form";
  const backgroundStyle = isForm ? styles.formBackground : styles.cardsBackground;

  return (
    <View style={[styles.screen, backgroundStyle]}>
      {header}
      <KeyboardAwareScrollView
        testID="common-screen-scroll"
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        {...scrollViewProps}
      >
        <View style={isForm ? styles.formContent : styles.cardsContent}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          testID="common-screen-footer"
          offset={{ opened: insets.bottom }}
          style={[
            backgroundStyle,
            isContentClipped && styles.footerEdge,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, isForm && styles.formFooter]}
          >
            {footerNotice && <View style={styles.footerNotice}>{footerNotice}</View>}
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1 },
  cardsBackground: { backgroundColor: colors.background },
  formBackground: { backgroundColor: colors.surface },
  cardsContent: { ...CONTENT_COLUMN, gap: 12, padding: 16 },
  formContent: { ...CONTENT_COLUMN, gap: 12, padding: 24 },
  footer: { ...CONTENT_COLUMN, gap: 4, paddingHorizontal: 16, paddingVertical: 8 },
  footerEdge: { boxShadow: `0 -1px 0 ${colors.outlineVariant}` },
  footerNotice: { marginBottom: 8 },
  formFooter: { paddingHorizontal: 24 },
}));
