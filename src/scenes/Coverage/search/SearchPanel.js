import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Header } from "~/components/Header";
import { IconButton } from "~/components/IconButton";
import { SearchField } from "~/components/SearchField";
import { CONTENT_COLUMN, defineStyles } from "~/theme";

import { getFloatingStyle } from "../getFloatingStyle";
import { FilterChips } from "./FilterChips";
import { HotspotList } from "./HotspotList";
import { SearchNotices } from "./SearchNotices";

/**
 * Floats over the map, and covers it while `hasList`: in list mode, or to show search results.
 * The field is the same element in each case, so that it keeps the focus.
 */
export function SearchPanel({
  index,
  position,
  hasDistances,
  search,
  selection,
  mapStatus,
  isListMode,
  hasList,
  onToggleList,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function handleFocus() {
    selection.closeSheet();
    search.prepareSearch();
  }

  const filtersAndNotices = (
    <View style={styles.filtersAndNotices}>
      <FilterChips search={search} chipStyle={!hasList && styles.floating} />
      <SearchNotices
        search={search}
        mapStatus={mapStatus}
        hasPosition={position !== null}
        isListMode={isListMode}
        hasList={hasList}
      />
    </View>
  );

  return (
    <View
      aria-hidden={isListMode && selection.isOpen}
      style={[styles.panel, hasList ? styles.opaquePanel : styles.transparentPanel]}
    >
      {isListMode && <Header title={t("coverage.title")} />}
      <View style={[styles.column, { paddingTop: isListMode ? 16 : insets.top + 8 }]}>
        <SearchField
          label={t("coverage.search.label")}
          value={search.query}
          onChangeText={search.setQuery}
          onFocus={handleFocus}
          style={[styles.field, !hasList && styles.floating]}
          trailing={
            mapStatus.isAvailable && (
              <IconButton
                icon={isListMode ? "map-outline" : "format-list-bulleted"}
                color="primary"
                label={t(isListMode ? "coverage.search.showMap" : "coverage.search.showList")}
                onPress={onToggleList}
              />
            )
          }
        />
        {!hasList && !selection.isOpen && filtersAndNotices}
      </View>
      {hasList && (
        <HotspotList
          index={index}
          position={position}
          hasDistances={hasDistances}
          search={search}
          header={filtersAndNotices}
          onSelect={selection.selectAccessPoint}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors, dark }) => ({
  panel: { position: "absolute", inset: 0 },
  opaquePanel: { backgroundColor: colors.background },
  transparentPanel: { pointerEvents: "box-none" },
  column: { ...CONTENT_COLUMN, paddingHorizontal: 16, pointerEvents: "box-none" },
  field: { marginBottom: 4 },
  floating: getFloatingStyle({ dark }),
  filtersAndNotices: { gap: 12, marginBottom: 12, pointerEvents: "box-none" },
}));
