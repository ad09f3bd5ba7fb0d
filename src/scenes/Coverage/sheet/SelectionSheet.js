import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Animated, { SlideOutDown } from "react-native-reanimated";

import { CONTENT_COLUMN, defineStyles, RADII } from "~/theme";

import { getFloatingStyle } from "../getFloatingStyle";
import { AccessPointDetail } from "./AccessPointDetail";
import { GroupMembers } from "./GroupMembers";
import { RouteDetail } from "./RouteDetail";

const HANDLE_HEIGHT = 18;

// The library's handle and background are screen-reader stops that do nothing.
function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetContent({ selection, origin }) {
  if (selection.routing.route) return <RouteDetail selection={selection} />;
  if (selection.accessPoint) return <AccessPointDetail selection={selection} origin={origin} />;
  return <GroupMembers selection={selection} />;
}

/** `onHeightChange` receives the height that the content needs, which can exceed `maxHeight`. */
export function SelectionSheet({ selection, origin, maxHeight, hasBackdrop, onHeightChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleContentLayout({ nativeEvent }) {
    onHeightChange(HANDLE_HEIGHT + nativeEvent.layout.height);
  }

  return (
    <>
      {hasBackdrop && (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={t("coverage.detail.dismiss")}
          onPress={selection.closeSheet}
          style={styles.backdrop}
        />
      )}
      <Animated.View exiting={SlideOutDown} style={styles.overlay}>
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityLabel={null}
            accessibilityRole="none"
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            enablePanDownToClose
            maxDynamicContentSize={maxHeight}
            onClose={selection.closeSheet}
          >
            <BottomSheetScrollView>
              <View
                testID="coverage-sheet"
                onAccessibilityEscape={selection.closeTopLevel}
                onLayout={handleContentLayout}
                style={styles.content}
              >
                <SheetContent selection={selection} origin={origin} />
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </Animated.View>
    </>
  );
}

const useStyles = defineStyles(({ colors, dark }) => ({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  column: { ...CONTENT_COLUMN, flex: 1, pointerEvents: "box-none" },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    ...getFloatingStyle({ dark }),
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: HANDLE_HEIGHT - 14,
    backgroundColor: colors.outline,
    borderRadius: RADII.pill,
    opacity: 0.4,
  },
  content: { paddingHorizontal: 20, paddingBottom: 4 },
}));
