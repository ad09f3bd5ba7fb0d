const setColor = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const hideElement = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: "off" }],
});

/** Google Maps style rules for a muted map on which only the hotspots have icons. */
function createMapStyle({ land, building, road, park, water, label }) {
  return [
    setColor("all", "geometry", land),
    setColor("all", "labels.text.fill", label),
    setColor("all", "labels.text.stroke", land),
    setColor("landscape.man_made", "geometry.stroke", building),
    setColor("poi.park", "geometry", park),
    setColor("road", "geometry", road),
    setColor("transit.line", "geometry", building),
    setColor("water", "geometry", water),
    hideElement("all", "labels.icon"),
    hideElement("poi.business", "labels"),
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle({
  land: "#e5ebf0",
  building: "#cdd7e1",
  road: "#ffffff",
  park: "#d3ecd5",
  water: "#b9dcf7",
  label: "#526783",
});

export const DARK_MAP_STYLE = createMapStyle({
  land: "#0d1722",
  building: "#1f3042",
  road: "#233448",
  park: "#12332d",
  water: "#0b2f50",
  label: "#9db0c7",
});
