import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconBadge } from "~/components/IconBadge";
import { ListCard } from "~/components/ListCard";
import { ListRow } from "~/components/ListRow";
import { useNearestAccessPoint } from "~/hooks/useNearestAccessPoint";
import { formatDistance } from "~/lib/formatDistance";

export function NearestHotspotCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nearest } = useNearestAccessPoint();

  if (!nearest) return null;

  const { accessPoint, distanceMeters } = nearest;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="walk" />}
        title={accessPoint.name}
        subtitle={t("coverage.nearestHotspot", { distance: formatDistance(distanceMeters) })}
        onPress={() => navigation.navigate("Coverage", { accessPointId: accessPoint.id })}
      />
    </ListCard>
  );
}
