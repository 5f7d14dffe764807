import { hash, randomUUID } from "node:crypto";
import ExpoFetchModule from "./fetch";
import mediaModules from "./media";

const keychain = new Map();

/** The native halves of Expo's libraries, where the preset has none that works. */
export default {
  ...mediaModules,
  ExpoFetchModule,
  ExpoKeepAwake: {
    activate: jest.fn(async () => {}),
    deactivate: jest.fn(async () => {}),
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => {
      keychain.set(key, value);
    }),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
  ExpoCrypto: {
    randomUUID,
    digest: (algorithm, output, bytes) =>
      output.set(hash(algorithm, bytes, "buffer")),
  },
  ExpoLocation: Object.assign(new globalThis.expo.NativeModule(), {
    requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
    hasServicesEnabledAsync: jest.fn(async () => true),
    watchPositionImplAsync: jest.fn(),
    removeWatchAsync: jest.fn(),
  }),
};
