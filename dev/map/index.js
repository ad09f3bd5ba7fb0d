import axios from "axios";

import { MapSurface } from "./MapSurface";
import { SurfaceMarker, SurfacePolyline } from "./overlays";

/**
 * Replaces Google Maps with the dev server's streets, drawn as SVG.
 *
 * @returns {import("~/device/map").MapService}
 */
export function createMapStandIn({ baseURL }) {
  const loadStreets = async () => (await axios.get("/dev/streets", { baseURL })).data;

  function MapView(props) {
    return <MapSurface {...props} loadStreets={loadStreets} />;
  }

  return { isConfigured: true, MapView, Marker: SurfaceMarker, Polyline: SurfacePolyline };
}
