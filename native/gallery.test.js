import { Paths } from "expo-file-system";
import { Platform } from "react-native";
import gallery from "./gallery";

const native = globalThis.expo.modules.ExpoMediaLibraryNext;
const { Asset } = native;

const onVersion = (version) =>
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

test.each([true, false])(
  "access is asked for adding only (granted: %s)",
  async (granted) => {
    onVersion(29);
    native.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await gallery.requestAccess()).toBe(granted);
    expect(native.requestPermissionsAsync.mock.lastCall[0]).toBe(true);
  },
);

test("only Android, from version 11, needs no permission", async () => {
  onVersion(30);
  native.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await gallery.requestAccess()).toBe(Platform.OS === "android");
});

test("a file is handed over by its URI, and a refusal is passed on", async () => {
  await gallery.save("documents/kept/fox.jpg");
  expect(Asset.create).toHaveBeenCalledWith(
    `${Paths.document.uri}kept/fox.jpg`,
  );

  Asset.create.mockRejectedValue(new Error("error 3302"));
  await expect(gallery.save("documents/kept/fox.avi")).rejects.toThrow("3302");
});
