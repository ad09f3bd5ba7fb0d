import { useTranslation } from "react-i18next";

import { Card } from "~/components/Card";
import { Header } from "~/components/Header";
import { Screen } from "~/components/Screen";
import { SkeletonRows } from "~/components/Skeleton";
import { CacheBadge } from "~/containers/CacheBadge";
import { QueryFallback } from "~/containers/QueryFallback";
import { useActivityQuery } from "~/hooks/queries";
import { useRefreshControl } from "~/hooks/useRefreshControl";

import { ActivityLists } from "./ActivityLists";

export function ActivityScene({ navigation }) {
  const { t } = useTranslation();
  const query = useActivityQuery();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <Screen
      header={<Header title={t("activity.header")} onBack={navigation.goBack} />}
      refreshControl={refreshControl}
    >
      <CacheBadge query={query} />
      {query.data ? (
        <ActivityLists {...query.data} />
      ) : (
        <Card isPadded={false}>
          <QueryFallback
            query={query}
            skeleton={<SkeletonRows rowCount={4} />}
            errorTitle={t("activity.loadFailed")}
          />
        </Card>
      )}
    </Screen>
  );
}
