import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "~/hooks/runtime";
import { centerRegion } from "~/lib/accessPoints/region";
import { useTheme } from "~/theme";
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from "~/theme/mapStyles";

import { LocateControl } from "./LocateControl";
import { SelectionOverlay } from "./SelectionOverlay";
import { useMapCamera } from "./useMapCamera";
import { useMapMarkers } from "./useMapMarkers";

const SEARCH_FIELD_CLEARANCE = 60;

export function CoverageMap({
  index,
  position,
  search,
  selection,
  sheetHeight,
  hasSearchPanel,
  isCovered,
  onLoad,
}) {
  const { MapView } = useServices().map;
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { accessPoint, replaceSelection } = selection;
  const { route } = selection.routing;

  const { region, targetRegion, setRegion, showRegion } = useMapCamera({
    index,
    position,
    search,
    selection,
    sheetHeight,
  });
  const markerProps = useMapMarkers({
    quadtree: search.filteredQuadtree,
    region,
    isHidden: Boolean(route),
    replaceSelection,
    showRegion,
  });
  const overlay = useMemo(
    () => accessPoint && <SelectionOverlay accessPoint={accessPoint} route={route} />,
    [accessPoint, route],
  );

  function handleMapPress() {
    // An accidental touch while walking must not discard the route.
    if (route) return;
    replaceSelection({});
    search.setQuery("");
  }

  return (
    // Without `collapsable`, each change of `aria-hidden` would detach the native map on Android.
    <View collapsable={false} aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
      <MapView
        {...markerProps}
        targetRegion={targetRegion}
        isAnimated={!isMotionReduced}
        padding={{
          top: insets.top + (hasSearchPanel ? SEARCH_FIELD_CLEARANCE : 0),
          bottom: sheetHeight,
        }}
        mapStyle={dark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
        userPosition={position}
        onLoad={onLoad}
        onRegionChange={setRegion}
        onPress={handleMapPress}
      >
        {overlay}
      </MapView>
      {(route || !selection.isOpen) && (
        <LocateControl
          bottomOffset={sheetHeight}
          onLocated={(fix) => showRegion(centerRegion(region, fix))}
        />
      )}
    </View>
  );
}
