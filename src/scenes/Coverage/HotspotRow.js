import { memo } from "react";
import { useTranslation } from "react-i18next";

import { IconBadge } from "~/components/IconBadge";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useIsNarrowLayout } from "~/components/useIsNarrowLayout";

import { LIKELIHOOD_ICONS } from "./likelihoodIcons";

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

/** `distance` is formatted text, and absent without a precise position. */
export const HotspotRow = memo(function Row({ accessPoint, distance, onSelect }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { id, name, addressText, likelihood } = accessPoint;
  const coverage = t(`coverage.likelihoodShort.${likelihood}`);
  const subtitle = isNarrow
    ? joinParts([addressText, joinParts([distance, coverage], " · ")], "\n")
    : joinParts([addressText, coverage], " · ");

  return (
    <ListRow
      testID="coverage-hotspot-row"
      leading={
        <IconBadge
          icon={LIKELIHOOD_ICONS[likelihood]}
          tone={likelihood === "high" ? "primary" : "neutral"}
        />
      }
      title={name}
      subtitle={subtitle}
      trailing={distance && !isNarrow && <Text variant="label">{distance}</Text>}
      hasChevron={!distance}
      accessibilityLabel={joinParts(
        [name, addressText, t(`coverage.likelihood.${likelihood}`), distance],
        ", ",
      )}
      onPress={() => onSelect(id)}
    />
  );
});
