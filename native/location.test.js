import location from "./location";

const native = globalThis.expo.modules.ExpoLocation;

test("a refusal is reported, not thrown", async () => {
  native.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
  });
  native.hasServicesEnabledAsync.mockResolvedValue(false);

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
  const [watchId, options] = native.watchPositionImplAsync.mock.lastCall;
  expect(options).toEqual({ accuracy: 5 });

  const fix = { coords: { latitude: 52.1, longitude: 5.8, accuracy: 7 } };
  native.emit("Expo.locationChanged", { watchId, location: fix });
  expect(onFix).toHaveBeenCalledWith(fix);

  watch.remove();
  expect(native.removeWatchAsync).toHaveBeenCalledWith(watchId);
});
