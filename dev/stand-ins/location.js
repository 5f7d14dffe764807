const toLocation = ({ lat, lng, accuracyM }) => ({
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
  timestamp: Date.now(),
});

/** Shaped like expo-location. With no fix it stays silent, as a phone does. */
export default function createLocation({ store }) {
  const isGranted = () => store.getState().permissions.location === "granted";

  return {
    Accuracy: { Highest: 5 },
    getForegroundPermissionsAsync: async () => ({ granted: isGranted() }),
    hasServicesEnabledAsync: async () => true,
    requestForegroundPermissionsAsync: async () => ({ granted: isGranted() }),

    async watchPositionAsync(_options, onLocation) {
      if (!isGranted())
        throw new Error("Not authorized to use location services");

      const report = ({ gps }) => gps && onLocation(toLocation(gps));
      report(store.getState());
      return { remove: store.subscribe(report) };
    },
  };
}
