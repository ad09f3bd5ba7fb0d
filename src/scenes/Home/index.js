import { useQueryClient } from "@tanstack/react-query";

import { Screen } from "~/components/Screen";
import { NETWORKS_QUERY_KEY, useAccountQuery } from "~/hooks/queries";
import { useStores } from "~/hooks/runtime";
import { useDeviceSetup } from "~/hooks/storeState";
import { useRefreshControl } from "~/hooks/useRefreshControl";
import { invalidateAccountQueries } from "~/network/queryClient";

import { ConnectionCard } from "./ConnectionCard";
import { HomeHeader } from "./HomeHeader";
import { HotspotCard } from "./HotspotCard";
import { MobileCard } from "./MobileCard";
import { NearestHotspotCard } from "./NearestHotspotCard";
import { SetupBanner } from "./SetupBanner";

export function HomeScene() {
  const queryClient = useQueryClient();
  const { deviceStatus } = useStores();
  const { hasOperatorSim } = useDeviceSetup();
  const hasMobileLine = Boolean(useAccountQuery().data?.msisdn);

  function refreshHome() {
    return Promise.all([
      deviceStatus.getState().refreshStatus(),
      queryClient.invalidateQueries({ queryKey: NETWORKS_QUERY_KEY }),
      invalidateAccountQueries(queryClient),
    ]);
  }

  const refreshControl = useRefreshControl(refreshHome, "onHeader");

  return (
    <Screen header={<HomeHeader />} refreshControl={refreshControl}>
      <ConnectionCard onRetry={refreshHome} />
      <SetupBanner />
      <HotspotCard />
      {hasMobileLine && hasOperatorSim && <MobileCard />}
      <NearestHotspotCard />
    </Screen>
  );
}
