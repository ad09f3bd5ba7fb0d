import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import ErrorBoundary from "react-native-error-boundary";

import { defineStyles } from "~/theme";

import { CoverageMap } from "./map/CoverageMap";
import { MapStatusBar } from "./map/MapStatusBar";
import { SearchPanel } from "./search/SearchPanel";
import { useHotspotSearch } from "./search/useHotspotSearch";
import { SelectionSheet } from "./sheet/SelectionSheet";
import { useBackAction } from "./useBackAction";
import { useMapStatus } from "./useMapStatus";
import { useSelection } from "./useSelection";

const EmptyFallback = () => null;

/** Layers the search panel and the sheet over the map, which stays mounted under the list. */
export function HotspotBrowser({ index, position, hasDistances, routeParams }) {
  const styles = useStyles();
  const mapStatus = useMapStatus();
  const search = useHotspotSearch(index);
  const selection = useSelection(index, routeParams);
  const [isListPreferred, setIsListPreferred] = useState(false);
  const [sceneHeight, setSceneHeight] = useState(useWindowDimensions().height);
  const [sheetHeight, setSheetHeight] = useState(0);

  const hasRoute = Boolean(selection.routing.route);
  const isListMode = !mapStatus.isAvailable || (isListPreferred && !hasRoute);
  const isMapCovered = isListMode || (search.query !== "" && !selection.isOpen);

  function getBackAction() {
    if (selection.isOpen) return selection.closeTopLevel;
    if (search.query !== "") return () => search.setQuery("");
    return isListPreferred && mapStatus.isAvailable ? () => setIsListPreferred(false) : null;
  }
  useBackAction(getBackAction());

  function toggleList() {
    if (!isListPreferred) selection.closeSheet();
    else search.setQuery("");
    setIsListPreferred(!isListPreferred);
  }

  return (
    <View
      style={styles.scene}
      onLayout={(event) => setSceneHeight(event.nativeEvent.layout.height)}
    >
      {mapStatus.isAvailable && (
        <ErrorBoundary FallbackComponent={EmptyFallback} onError={mapStatus.markFailed}>
          <CoverageMap
            index={index}
            position={position}
            search={search}
            selection={selection}
            sheetHeight={selection.isOpen ? sheetHeight : 0}
            isCovered={isMapCovered}
            onLoad={mapStatus.markLoaded}
          />
        </ErrorBoundary>
      )}
      {!isListMode && <MapStatusBar />}
      {(isListMode || !hasRoute) && (
        <SearchPanel
          index={index}
          position={position}
          hasDistances={hasDistances}
          search={search}
          selection={selection}
          mapStatus={mapStatus}
          isListMode={isListMode}
          hasList={isMapCovered}
          onToggleList={toggleList}
        />
      )}
      {selection.isOpen && (
        <SelectionSheet
          selection={selection}
          origin={hasDistances ? position : null}
          sceneHeight={sceneHeight}
          onHeightChange={setSheetHeight}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scene: { flex: 1, backgroundColor: colors.background, overflow: "hidden" },
}));
