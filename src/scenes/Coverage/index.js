import { useAccessPointIndex } from "~/hooks/useAccessPointIndex";
import { usePosition } from "~/hooks/usePosition";

import { DownloadStatus } from "./DownloadStatus";
import { HotspotBrowser } from "./HotspotBrowser";

/** The optional route parameter `accessPointId` opens that access point. */
export function CoverageScene({ route }) {
  const index = useAccessPointIndex();
  const { position, hasDistances } = usePosition({ isWatched: true });

  if (!index || index.accessPointsById.size === 0) return <DownloadStatus />;

  return (
    <HotspotBrowser
      index={index}
      position={position}
      hasDistances={hasDistances}
      routeParams={route.params}
    />
  );
}
