const stored = new Map();

const emitter = { addListener() {}, removeListeners() {} };
const dialog = () => ({ open: jest.fn() });

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** The native halves of the other libraries. A test fills in the two radios. */
export default {
  BlePlx: {
    ...emitter,
    ScanEvent: "ScanEvent",
    ReadEvent: "ReadEvent",
    StateChangeEvent: "StateChangeEvent",
    DisconnectionEvent: "DisconnectionEvent",
  },
  WifiManager: {},
  PermissionsAndroid: {
    requestMultiplePermissions: async (names) =>
      Object.fromEntries(names.map((name) => [name, "granted"])),
  },
  RNCAsyncStorage: {
    getAllKeys: (done) => done(null, [...stored.keys()]),
    multiGet(keys, done) {
      const pairs = keys.map((key) => [key, stored.get(key) ?? null]);
      done(null, pairs);
    },
    multiSet(pairs, done) {
      pairs.forEach(([key, value]) => stored.set(key, value));
      done();
    },
    multiRemove(keys, done) {
      keys.forEach((key) => stored.delete(key));
      done();
    },
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({
      type: "wifi",
      isConnected: true,
      isInternetReachable: true,
    }),
  },
  RNCSafeAreaContext: {
    getConstants: () => ({ initialWindowMetrics: SAFE_AREA }),
  },
  RNCTimePicker: dialog(),
  RNCDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNMapsAirModule: {},
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true })),
  },
};
