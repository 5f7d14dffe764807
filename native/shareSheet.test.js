import { Paths } from "expo-file-system";
import { NativeModules } from "react-native";

const native = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};
NativeModules.RNShare = native;
const { default: shareSheet } = jest.requireActual("./shareSheet");

test("files are shared by their URIs, with their type", async () => {
  native.open.mockResolvedValue({ success: true });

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
