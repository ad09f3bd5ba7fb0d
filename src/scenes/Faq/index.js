import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/Card";
import { Header } from "~/components/Header";
import { IconBadge } from "~/components/IconBadge";
import { ListCard } from "~/components/ListCard";
import { ListRow } from "~/components/ListRow";
import { Screen } from "~/components/Screen";
import { SearchField } from "~/components/SearchField";
import { Skeleton, SkeletonBlock } from "~/components/Skeleton";
import { CacheBadge } from "~/containers/CacheBadge";
import { QueryFallback } from "~/containers/QueryFallback";
import { useFaqQuery } from "~/hooks/queries";
import { useUsername } from "~/hooks/storeState";
import { useRefreshControl } from "~/hooks/useRefreshControl";
import { defineStyles } from "~/theme";

import { FaqList } from "./FaqList";

const SKELETON_LINE_WIDTHS = ["62%", "74%", "55%", "82%", "68%", "77%"];

/** A tab when signed in, and a page above Welcome when signed out. */
export function FaqScene({ navigation }) {
  const { t } = useTranslation("translation", { keyPrefix: "faq" });
  const styles = useStyles();
  const isTab = useUsername() !== null;
  const query = useFaqQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const [searchText, setSearchText] = useState("");

  const skeleton = (
    <Skeleton style={styles.skeleton}>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={16} />
      ))}
    </Skeleton>
  );

  return (
    <Screen
      header={<Header title={t("header")} onBack={isTab ? undefined : navigation.goBack} />}
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    >
      <SearchField label={t("search")} value={searchText} onChangeText={setSearchText} />
      <CacheBadge query={query} />
      <Card isPadded={false}>
        {query.data ? (
          <FaqList
            items={query.data.items}
            searchText={searchText}
            onClearSearch={() => setSearchText("")}
          />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} errorTitle={t("loadFailed")} />
        )}
      </Card>
      <ListCard>
        <ListRow
          leading={<IconBadge icon="message-text-outline" />}
          title={t("contactTitle")}
          subtitle={t("contactSubtitle")}
          onPress={() => navigation.navigate("Contact")}
        />
      </ListCard>
    </Screen>
  );
}

const useStyles = defineStyles(() => ({
  skeleton: { gap: 36, paddingHorizontal: 16, paddingVertical: 20 },
}));
