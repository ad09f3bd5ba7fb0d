import { GoogleMapView } from "./GoogleMapView";
import { GoogleMarker } from "./GoogleMarker";
import { GooglePolyline } from "./GooglePolyline";

/** @typedef {import("~/lib/accessPoints/region").Region} Region */
/** @typedef {import("~/lib/accessPoints/viewport").MapPoint} MapPoint */
/** @typedef {import("../types").Position} Position */

/**
 * A change of `points`, `renderMarker` or `children` rebuilds the clusters, so memoize them.
 *
 * @typedef {object} MapViewProps
 * @property {Region} targetRegion The camera starts here, and moves when the object is replaced.
 * @property {boolean} isAnimated Whether the camera moves smoothly.
 * @property {{ top: number, bottom: number }} padding Covered by controls; regions exclude it.
 * @property {object[]} mapStyle Google Maps style rules.
 * @property {Position | null} userPosition
 * @property {MapPoint[]} points
 * @property {object} clusterOptions Supercluster's options; applied when `points` changes.
 * @property {(points: MapPoint[], position: Position) => React.ReactElement} renderMarker Returns
 *   a keyed Marker for one point, or for the points of a cluster.
 * @property {React.ReactNode} children Markers and polylines that are not clustered.
 * @property {() => void} onLoad
 * @property {(region: Region) => void} onRegionChange Called when the camera comes to rest.
 * @property {() => void} onPress Called for a press beside the markers.
 */

/**
 * A marker is drawn once as a bitmap: give it a new key to change its appearance.
 *
 * @typedef {object} MarkerProps
 * @property {Position} position Where the center of `children` is drawn.
 * @property {number} zIndex
 * @property {string} accessibilityLabel
 * @property {() => void} [onPress]
 * @property {React.ReactNode} children
 */

/**
 * @typedef {object} PolylineProps
 * @property {Position[]} positions
 * @property {string} color
 * @property {number} width
 * @property {number} zIndex
 * @property {string} [testID]
 */

/**
 * @typedef {object} MapService
 * @property {boolean} isConfigured False without a Maps key; mounting MapView then crashes Android.
 * @property {React.ComponentType<MapViewProps>} MapView
 * @property {React.ComponentType<MarkerProps>} Marker
 * @property {React.ComponentType<PolylineProps>} Polyline
 */

/** @returns {MapService} */
export function createMapService({ isConfigured }) {
  return { isConfigured, MapView: GoogleMapView, Marker: GoogleMarker, Polyline: GooglePolyline };
}
