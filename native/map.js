import Constants from "expo-constants";
import { Platform } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";

// Android crashes on mounting a map without a Google key. Apple Maps needs none.
const isAvailable = () =>
  Platform.OS === "ios" || Constants.expoConfig.extra.hasGoogleMapsKey;

export default { isAvailable, MapView, Marker, Circle };
