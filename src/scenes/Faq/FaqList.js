import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { DividedList } from "~/components/DividedList";
import { EmptyState } from "~/components/EmptyState";
import { useAnnouncement } from "~/components/useAnnouncement";

import { createFaqSearch } from "./createFaqSearch";
import { FaqRow } from "./FaqRow";

export function FaqList({ items, searchText, onClearSearch }) {
  const { t } = useTranslation("translation", { keyPrefix: "faq" });
  const searchFaq = useMemo(() => createFaqSearch(items), [items]);
  const results = searchFaq(searchText);
  const hasSearchResults = searchText !== "" && results.length > 0;
  useAnnouncement(hasSearchResults && t("resultCount", { count: results.length }));

  if (items.length === 0) {
    return (
      <EmptyState icon="help-circle-outline" title={t("emptyTitle")} message={t("emptyMessage")} />
    );
  }
  if (results.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title={t("noResultsTitle")}
        message={t("noResultsMessage")}
        action={{ label: t("showAll"), onPress: onClearSearch }}
      />
    );
  }

  return (
    <DividedList>
      {results.map((item) => (
        <FaqRow key={item.id} item={item} />
      ))}
    </DividedList>
  );
}
