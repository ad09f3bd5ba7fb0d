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

const MAX_SHEET_HEIGHT_RATIO = 0.68;
// With less of the map left above the sheet, the search field would cover the selected pin.
const MIN_MAP_HEIGHT_FOR_SEARCH = 220;

const EmptyFallback = () => null;

/** Layers the search panel and the sheet over the map, which stays mounted under the list. */
export function HotspotBrowser({ index, position, hasDistances, routeParams }) {
  const styles = useStyles();
  const mapStatus = useMapStatus();
  const search = useHotspotSearch(index);
  const selection = useSelection(index, routeParams);
  const [isListPreferred, setIsListPreferred] = useState(false);
  const [sceneHeight, setSceneHeight] = useState(useWindowDimensions().height);
  const [sheetContentHeight, setSheetContentHeight] = useState(0);

  const maxSheetHeight = Math.round(sceneHeight * MAX_SHEET_HEIGHT_RATIO);
  const sheetHeight = selection.isOpen ? Math.min(sheetContentHeight, maxSheetHeight) : 0;
  const isMapShort = selection.isOpen && sceneHeight - sheetHeight < MIN_MAP_HEIGHT_FOR_SEARCH;
  const hasRoute = Boolean(selection.routing.route);
  const isListMode = !mapStatus.isAvailable || (isListPreferred && !hasRoute);
  const isMapCovered = isListMode || (search.query !== "" && !selection.isOpen);
  const hasSearchPanel = isListMode || (!hasRoute && !isMapShort);

  function getBackAction() {
    if (selection.isOpen) return selection.closeTopLevel;
    if (search.query !== "") return () => search.setQuery("");
    return isListPreferred && mapStatus.isAvailable ? () => setIsListPreferred(false) : null;
  }
  useBackAction(getBackAction());

  function toggleList() {
    if (isListPreferred) search.setQuery("");
    else selection.closeSheet();
    setIsListPreferred(!isListPreferred);
  }

  const layerProps = { index, position, search, selection };
  return (
    <View
      style={styles.scene}
      onLayout={(event) => setSceneHeight(event.nativeEvent.layout.height)}
    >
      {mapStatus.isMounted && (
        <ErrorBoundary FallbackComponent={EmptyFallback} onError={mapStatus.markFailed}>
          <CoverageMap
            {...layerProps}
            sheetHeight={sheetHeight}
            hasSearchPanel={hasSearchPanel}
            isCovered={isMapCovered}
            onLoad={mapStatus.markLoaded}
          />
        </ErrorBoundary>
      )}
      {!isListMode && <MapStatusBar />}
      {hasSearchPanel && (
        <SearchPanel
          {...layerProps}
          hasDistances={hasDistances}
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
          maxHeight={maxSheetHeight}
          hasBackdrop={isListMode}
          onHeightChange={setSheetContentHeight}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scene: { flex: 1, backgroundColor: colors.background, overflow: "hidden" },
}));
