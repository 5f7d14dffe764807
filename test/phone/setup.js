import { AbortController } from "abort-controller";
import { NativeModules, ScrollView } from "react-native";
import "react-native-gesture-handler/jestSetup";
import mockModules from "./nativeModules/expoModules";
import reactNativeModules from "./nativeModules/reactNativeModules";
import { buildFor } from "./support/build";

buildFor("https://api.invalid");
for (const [name, value] of Object.entries(reactNativeModules)) {
  Object.defineProperty(NativeModules, name, { value });
}
Object.assign(globalThis.expo.modules, mockModules);

// For these the preset prefers the library's own fake, which does nothing.
jest.mock("expo-crypto/build/ExpoCrypto", () => mockModules.ExpoCrypto);
jest.mock("expo-location/build/ExpoLocation", () => mockModules.ExpoLocation);

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);

// Reanimated follows a scroll view by its native tag, which the preset leaves out.
ScrollView.prototype.getScrollableNode = () => 1;

// React Native's own, which unlike Node's has no reason and no `throwIfAborted`.
globalThis.AbortController = AbortController;
