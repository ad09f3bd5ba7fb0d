const createColorRule = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const createHiddenRule = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: "off" }],
});

/** Google Maps style rules for a muted map on which only the hotspots have icons. */
function createMapStyle({ land, building, road, park, water, label }) {
  return [
    createColorRule("all", "geometry", land),
    createColorRule("all", "labels.text.fill", label),
    createColorRule("all", "labels.text.stroke", land),
    createColorRule("landscape.man_made", "geometry.stroke", building),
    createColorRule("poi.park", "geometry", park),
    createColorRule("road", "geometry", road),
    createColorRule("transit.line", "geometry", building),
    createColorRule("water", "geometry", water),
    createHiddenRule("all", "labels.icon"),
    createHiddenRule("poi.business", "labels"),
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
