import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import Animated, { SlideOutDown } from "react-native-reanimated";

import { CONTENT_COLUMN, defineStyles, RADII, SHADOWS } from "~/theme";

import { AccessPointDetail } from "./AccessPointDetail";
import { GroupMembers } from "./GroupMembers";
import { RouteDetail } from "./RouteDetail";

const HANDLE_HEIGHT = 18;
// The rest of the scene stays free for the map.
const MAX_HEIGHT_RATIO = 0.68;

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

export function SelectionSheet({ selection, origin, sceneHeight, onHeightChange }) {
  const styles = useStyles();
  const maxHeight = Math.round(sceneHeight * MAX_HEIGHT_RATIO);

  function handleContentLayout({ nativeEvent }) {
    onHeightChange(Math.min(maxHeight, HANDLE_HEIGHT + nativeEvent.layout.height));
  }

  return (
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
  );
}

const useStyles = defineStyles(({ colors }) => ({
  overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  column: { ...CONTENT_COLUMN, flex: 1, pointerEvents: "box-none" },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.floating,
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
