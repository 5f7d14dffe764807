import { commonStandIns } from "./common.js";
import createBrowserDisk from "./disks/browserDisk.js";
import createFiles from "./files.js";
import createGallery, { workbenchAlbum } from "./gallery.js";
import createLocation from "./location.js";
import createMap from "./map.js";
import createPush from "./push.js";
import createSecrets from "./secrets.js";
import createShareSheet from "./shareSheet.js";
import createStorage from "./storage.js";
import TimePicker from "./TimePicker.jsx";
import WebView from "./WebView.jsx";

/** The keys of localStorage that start with the prefix, as a Map-like shelf. */
const browserShelf = (prefix) => ({
  get: (key) => localStorage.getItem(prefix + key),
  set: (key, value) => localStorage.setItem(prefix + key, value),
  delete: (key) => localStorage.removeItem(prefix + key),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length)),
});

/** The platform that the dev entry hands to the app. */
export function browserStandIns(phone) {
  const files = createFiles(phone, createBrowserDisk(`${phone.id}/files`));
  return {
    ...commonStandIns(phone),
    files,
    gallery: createGallery(phone, files, workbenchAlbum(phone, files)),
    location: createLocation(phone),
    map: createMap(phone),
    push: createPush(phone),
    secrets: createSecrets(browserShelf(`${phone.id}/secrets/`)),
    shareSheet: createShareSheet(phone, files),
    storage: createStorage(browserShelf(`${phone.id}/storage/`)),
    temporaryFiles: { remove: async (uri) => URL.revokeObjectURL(uri) },
    TimePicker,
    WebView,
  };
}
