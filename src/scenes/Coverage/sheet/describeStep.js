import { i18n } from "~/i18n";

const MANEUVER_ICONS = {
  depart: "arrow-up",
  straight: "arrow-up",
  slight_left: "arrow-top-left",
  left: "arrow-left-top",
  sharp_left: "arrow-bottom-left",
  slight_right: "arrow-top-right",
  right: "arrow-right-top",
  sharp_right: "arrow-bottom-right",
  u_turn: "arrow-u-down-left",
  arrive: "map-marker-check-outline",
};

function selectTemplate({ maneuver, streetName, wayKind }) {
  if (maneuver === "arrive") return "arrive";
  if (!streetName || wayKind === "steps" || wayKind === "crossing") return wayKind;
  return maneuver === "depart" ? "on" : "onto";
}

/**
 * @param {import("~/network/api").Schemas["RouteStep"]} step
 * @returns {{ icon: string, instruction: string }}
 */
export function describeStep(step, destinationName) {
  const direction = i18n.t(`coverage.route.directions.${Math.round(step.bearingDegrees / 45) % 8}`);
  const instruction = i18n.t(`coverage.route.instructions.${selectTemplate(step)}`, {
    maneuver: i18n.t(`coverage.route.maneuvers.${step.maneuver}`, { direction }),
    streetName: step.streetName,
    name: destinationName,
  });
  return { icon: MANEUVER_ICONS[step.maneuver], instruction };
}
