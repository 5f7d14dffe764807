import { Paths } from "expo-file-system";
import { NativeModules } from "react-native";
import shareSheet from "./shareSheet";

const native = NativeModules.RNShare;

test("files are shared by their URIs, with their type", async () => {
  await shareSheet.open(["cache/fox.jpg", "cache/deer.jpg"], "image/*");

  expect(native.open.mock.lastCall[0]).toMatchObject({
    urls: [`${Paths.cache.uri}fox.jpg`, `${Paths.cache.uri}deer.jpg`],
    type: "image/*",
  });
});

test("closing the sheet without sharing is no error", async () => {
  native.open.mockResolvedValue({ success: false });

  await expect(
    shareSheet.open(["cache/fox.jpg"], "image/*"),
  ).resolves.toBeUndefined();
});
