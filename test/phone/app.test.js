import { fireEvent, screen, waitFor } from "@testing-library/react-native/pure";
import { File, Paths } from "expo-file-system";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from "react-native";
import { tuneRadiosTo } from "./nativeModules/radios";
import { buildFor } from "./support/build";
import { launchApp } from "./support/launch";
import { step } from "./support/step";
import { arriveAt, fill, nativeView, see, tap } from "./support/user";
import { startWorld } from "./support/world";

// One owner's first evening. Each step starts where the one before it ended.

const { ExpoLocation, ExpoMediaLibraryNext, ExpoVideo } =
  globalThis.expo.modules;

let world;
let phone;

beforeAll(async () => {
  // Real sockets answer when they will, so updates cannot all happen inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  world = await startWorld({ card: { files: 3, videoShare: 0 } });
  phone = tuneRadiosTo(world.airUrl);
  buildFor(world.apiUrl);
  launchApp();
});

afterAll(async () => {
  await world.close();
  screen.unmount();
});

async function placeCamera(notes) {
  const watch = ExpoLocation.watchPositionImplAsync.mockClear();
  await tap("New placement");
  await waitFor(() => expect(watch).toHaveBeenCalled());
  ExpoLocation.emit("Expo.locationChanged", {
    watchId: watch.mock.lastCall[0],
    location: { coords: { latitude: 52.1, longitude: 5.8, accuracy: 7 } },
  });
  await fill("Notes", notes);
  await tap("Choose photo");
  await tap("Save placement");
  await see(notes);
  await screen.findByLabelText("Photo of the mount");
}

if (Platform.OS === "android") {
  step("the Back button returns from Sign up to Sign in", async () => {
    await tap("New here? Sign up");
    await arriveAt("Sign up");

    DeviceEventEmitter.emit("hardwareBackPress");
    await arriveAt("Sign in");
  });
}

step("a wrong password is read out by the screen reader", async () => {
  await fill("Email", world.account.email);
  await fill("Password", "not the password");
  await tap("Sign in");

  const { children: message } = (await screen.findByRole("alert")).props;
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      message,
    ),
  );
});

step("signs in", async () => {
  await fill("Password", world.account.password);
  await tap("Sign in");
  await see("No cameras yet");
});

step("pairs a camera over Bluetooth", async () => {
  await tap("Add camera");
  await tap(world.camera.name);
  await fill("Pairing code", world.camera.code);
  await tap("Pair");
  await tap("Continue");
  await fill("Camera name", "Heron bend");
  await tap("Save camera");
  await see("Connected by Bluetooth");
});

step(
  "joins the hotspot, watches live, takes a snapshot and records",
  async () => {
    await tap("Live view");
    await tap("Connect WiFi");
    const page = await screen.findByLabelText("Live picture");
    expect(phone.store.getState().joinedSsid).toBe(world.camera.name);

    const report = { ageMs: 80, bitsPerSecond: 2e6, aspect: 16 / 9 };
    page.props.onMessage({ nativeEvent: { data: JSON.stringify(report) } });
    await see("Bitrate 2.0 Mbit/s");

    await tap("Snapshot");
    await see("Photo saved to the SD card");
    await tap("Record");
    await tap("Stop recording");
    await see("Video saved to the SD card");
    await tap("Back");
  },
);

step(
  "saves the card's files, and keeps the one that the gallery refuses",
  async () => {
    const addToGallery = ExpoMediaLibraryNext.Asset.create;
    addToGallery.mockImplementation(async (uri) => {
      if (uri.endsWith(".mp4")) throw new Error("error 3302");
    });

    await tap("Files");
    await tap("Save new");
    await tap("Save 5 files");
    await see("All saved");
    expect(addToGallery).toHaveBeenCalledTimes(5);
  },
);

step("plays the kept video from the phone", async () => {
  await tap(/5 files/);
  await tap("View");
  await tap(/^Video, /);
  await tap("Play video");
  await waitFor(() =>
    expect(ExpoVideo.VideoPlayer.played).toEqual([
      { uri: expect.stringMatching(/^file:.*\.mp4$/) },
    ]),
  );
  await tap("Back");
  await tap("Back");
  await tap("Back");
});

step("opens, shares and deletes a photo", async () => {
  await tap(/^Photo, /);
  await tap("Share");
  await waitFor(() => expect(NativeModules.RNShare.open).toHaveBeenCalled());

  await tap("Delete");
  await arriveAt("Delete 1 file?");
  await tap("Delete");
  await see(/^1 file deleted/);
  await tap("Back");
});

step("offers to free the space that saved files take", async () => {
  await tap("More");
  await tap("Free up space");
  await see("Safe on this phone");
  await tap("Back");
  await tap("Back");
});

step("changes a slider and the schedule, and applies both", async () => {
  await tap("Settings");
  await tap("Add window");
  await tap("Done");
  await see("1 change to apply");
  fireEvent(nativeView("RNCSlider"), "valueChange", 1);
  await tap("Apply");
  await see("2 changes applied");
  await tap("Back");
});

step("records placements from the GPS, and keeps the earlier one", async () => {
  await tap("Placement");
  await placeCamera("Oak by the stream");
  await placeCamera("Gate post");

  await tap("Oak by the stream");
  await arriveAt("Earlier placement");
  await tap("Back");
  await tap("Back");
});

step("leaves no temporary copy of a mount photo in the cache", () => {
  const files = Paths.cache.list().filter((entry) => entry instanceof File);
  expect(files.map(({ name }) => name)).toEqual([]);
});

step("leaves the hotspot, and invites a friend", async () => {
  await tap("Camera options");
  await tap("Disconnect");
  await waitFor(() => expect(phone.store.getState().joinedSsid).toBeNull());

  await tap("Sharing");
  await tap("Invite");
  await fill("Email", "friend@example.org");
  await tap("Send invite");
  await arriveAt("Pending invites");
});

step("an invitation's link opens Invitations from any screen", async () => {
  const [, openLink] = Linking.addEventListener.mock.lastCall;
  openLink({ url: "gloaming://invitations" });
  await see("No invitations");
});

step("adds a site", async () => {
  fireEvent.press(screen.getByLabelText("Sites"));
  await tap("Add site");
  await fill("Site name", "Mill Wood");
  await tap("Create site");
  await see("Mill Wood");
});

step("a confirmation is announced by the screen reader", async () => {
  await tap("Options for Mill Wood");
  await tap("Delete site");
  await arriveAt("Delete Mill Wood?");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Delete Mill Wood?",
  );
});

step("Back closes a sheet's question first, and then the sheet", async () => {
  const pressBack = () => fireEvent(nativeView("Modal"), "requestClose");

  pressBack();
  expect(screen.queryByText("Delete Mill Wood?")).toBeNull();
  await see("Rename");

  pressBack();
  expect(nativeView("Modal")).toBeUndefined();
});

step("lists this phone in Account, and opens the privacy notice", async () => {
  fireEvent.press(screen.getByLabelText("Account"));
  await see("Field phone");
  await tap("Privacy");
  await arriveAt("Privacy");
});

step(
  "after a restart, is still signed in and connects with its pass",
  async () => {
    screen.unmount();
    launchApp();
    await tap("Heron bend");
    await tap("Connect");
    await see("Connected by Bluetooth");
  },
);
