import { i18n } from "~/i18n";

/** Returns the props of the EmptyState or Notice that explains why `search` matches nothing. */
export function describeNoResults({ filter, isSavedOnly, hasSavedHotspots, clearFilters }) {
  const action = filter && { label: i18n.t("coverage.search.clearFilters"), onPress: clearFilters };

  if (isSavedOnly && !hasSavedHotspots) {
    return {
      icon: "star-outline",
      title: i18n.t("coverage.search.noSavedTitle"),
      message: i18n.t("coverage.search.noSavedMessage"),
      action,
    };
  }
  return {
    icon: "map-search-outline",
    title: i18n.t("coverage.search.noResultsTitle"),
    message: i18n.t(`coverage.search.${filter ? "noFilteredResultsMessage" : "noResultsMessage"}`),
    action,
  };
}
