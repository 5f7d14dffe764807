import { commonStandIns } from "./common.js";
import createLocation from "./location.js";
import createMap from "./map.js";
import createSecrets from "./secrets.js";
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
  return {
    ...commonStandIns(phone),
    location: createLocation(phone),
    map: createMap(phone),
    secrets: createSecrets(browserShelf(`${phone.id}/secrets/`)),
    storage: createStorage(browserShelf(`${phone.id}/storage/`)),
    TimePicker,
    WebView,
  };
}
