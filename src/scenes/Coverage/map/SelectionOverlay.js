import { useTranslation } from "react-i18next";

import { useServices } from "~/hooks/runtime";
import { useTheme } from "~/theme";

import { Pin } from "./Pin";

/** The selected access point and the route to it, drawn above the clustered markers. */
export function SelectionOverlay({ accessPoint, route }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { Marker, Polyline } = useServices().map;
  const { id, name, likelihood } = accessPoint;

  return (
    <>
      {route && (
        <>
          <Polyline positions={route.positions} color={colors.surface} width={10} zIndex={1} />
          <Polyline
            positions={route.positions}
            color={colors.primary}
            width={6}
            zIndex={2}
            testID="coverage-route-line"
          />
        </>
      )}
      <Marker
        key={[id, likelihood, dark].join()}
        position={accessPoint}
        zIndex={3}
        accessibilityLabel={t("coverage.map.selected", { name })}
      >
        <Pin likelihood={likelihood} isSelected />
      </Marker>
    </>
  );
}
