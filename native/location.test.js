import nativeModule from "expo-location/build/ExpoLocation";
import location from "./location";

jest.mock("expo-location/build/ExpoLocation", () => ({
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
  hasServicesEnabledAsync: async () => false,
  watchPositionImplAsync: jest.fn(),
  removeWatchAsync: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
}));

test("a refusal is reported, not thrown", async () => {
  expect(await location.requestForegroundPermissionsAsync()).toEqual({
    granted: false,
  });
  expect(await location.hasServicesEnabledAsync()).toBe(false);
});

test("a watch gives each fix until it is removed", async () => {
  const onFix = jest.fn();
  const watch = await location.watchPositionAsync(
    { accuracy: location.Accuracy.Highest },
    onFix,
  );
  const [watchId, options] = nativeModule.watchPositionImplAsync.mock.lastCall;
  expect(options).toEqual({ accuracy: 5 });

  const fix = { coords: { latitude: 52.1, longitude: 5.8, accuracy: 7 } };
  const [, emit] = nativeModule.addListener.mock.lastCall;
  emit({ watchId, location: fix });
  expect(onFix).toHaveBeenCalledWith(fix);

  watch.remove();
  expect(nativeModule.removeWatchAsync).toHaveBeenCalledWith(watchId);
});
