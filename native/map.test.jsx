import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { PlatformContext } from "../app/context/platform";
import PlacementMap from "../app/screens/placement/PlacementMap";
import map from "./map";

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
  const fix = { lat: 52.1, lng: 5.8, accuracyM: 12 };
  render(
    <PlatformContext value={{ map }}>
      <PlacementMap pin={fix} fix={fix} onMove={onMove} />
    </PlatformContext>,
  );
  fireEvent(nativeView("RNMapsMapView"), "mapReady");

  expect(nativeView("RNMapsMarker").props).toMatchObject({
    coordinate: OAK,
    draggable: true,
  });
  expect(
    screen.UNSAFE_getAllByProps({ radius: 12 }).at(-1).props.center,
  ).toEqual(OAK);

  nativeView("RNMapsMarker").props.onDragEnd({
    nativeEvent: { coordinate: STREAM },
  });
  nativeView("RNMapsMapView").props.onPress({
    nativeEvent: { action: "marker-press", coordinate: OAK },
  });
  expect(onMove.mock.calls).toEqual([[{ lat: 52.2, lng: 5.9 }]]);
});
