import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import map from "./map";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

const { MapView, Marker, Circle } = map;
const OAK = { latitude: 52.1, longitude: 5.8 };
const STREAM = { latitude: 52.2, longitude: 5.9 };

const nativeView = (name) =>
  screen.UNSAFE_root.find(({ type }) => type === name);

test("Android has a map only when the build has a Google key", () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;
  expect(map.isAvailable()).toBe(Platform.OS === "ios");

  Constants.expoConfig.extra.hasGoogleMapsKey = true;
  expect(map.isAvailable()).toBe(true);
});

test("the pin and circle reach the native views, and a drag comes back", () => {
  const onMove = jest.fn();
  render(
    <MapView>
      <Circle center={OAK} radius={12} />
      <Marker
        draggable
        coordinate={OAK}
        onDragEnd={(event) => onMove(event.nativeEvent.coordinate)}
      />
    </MapView>,
  );
  fireEvent(nativeView("RNMapsMapView"), "mapReady");

  expect(nativeView("RNMapsMarker").props).toMatchObject({
    coordinate: OAK,
    draggable: true,
  });
  expect(screen.UNSAFE_getAllByProps({ radius: 12 }).at(-1).props.center).toBe(
    OAK,
  );

  nativeView("RNMapsMarker").props.onDragEnd({
    nativeEvent: { coordinate: STREAM },
  });
  expect(onMove).toHaveBeenCalledWith(STREAM);
});
