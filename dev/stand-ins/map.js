import Circle from "./drawn-map/Circle.jsx";
import MapView from "./drawn-map/MapView.jsx";
import Marker from "./drawn-map/Marker.jsx";

/** Shaped like react-native-maps, over made-up countryside that needs no network. */
export default function createMap({ store }) {
  return {
    isAvailable: () => store.getState().hasMap,
    MapView,
    Marker,
    Circle,
  };
}
