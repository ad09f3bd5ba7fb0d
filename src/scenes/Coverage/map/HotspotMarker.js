import { useTranslation } from "react-i18next";

import { useServices } from "~/hooks/runtime";
import { useTheme } from "~/theme";

import { ClusterBadge } from "./ClusterBadge";
import { Pin } from "./Pin";

/** A pin for one access point, or a badge that counts all access points of `points`. */
export function HotspotMarker({ points, position, onPress }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { Marker } = useServices().map;
  const accessPointCount = points.reduce((sum, point) => sum + point.accessPoints.length, 0);
  const isCluster = accessPointCount > 1;
  const { name, likelihood } = points[0].accessPoints[0];
  const label = isCluster
    ? t("coverage.map.cluster", { accessPointCount })
    : `${name}, ${t(`coverage.likelihood.${likelihood}`)}`;

  return (
    <Marker
      key={[accessPointCount, likelihood, dark].join()}
      position={position}
      zIndex={isCluster ? 2 : 1}
      accessibilityLabel={label}
      onPress={() => onPress(points.flatMap((point) => point.accessPoints))}
    >
      {isCluster ? (
        <ClusterBadge accessPointCount={accessPointCount} />
      ) : (
        <Pin likelihood={likelihood} />
      )}
    </Marker>
  );
}
