import {
  button,
  choice,
  fold,
  numberField,
  option,
  toggle,
} from "./controls.js";
import { element } from "./dom.js";
import { changePhone, phoneId, world } from "./world.js";

const PERMISSIONS = {
  bluetooth: "Bluetooth allowed",
  location: "Location allowed",
  photos: "Photos allowed",
};
const BYTES_PER_MB = 1e6;

const condition = (label, key) =>
  toggle(
    label,
    () => world.phone[key],
    (on) => changePhone({ [key]: on }),
  );

const permission = ([key, label]) =>
  toggle(
    label,
    () => world.phone.permissions[key] === "granted",
    (on) => changePhone({ permissions: { [key]: on ? "granted" : "denied" } }),
  );

const behaviour = (label, key, values) =>
  choice(
    label,
    values.map((value) => option(value)),
    () => world.phone[key] ?? values[0],
    (value) => changePhone({ [key]: value }),
  );

function gpsControls() {
  let lastFix = { lat: 0, lng: 0, accuracyM: 10 };
  function fix() {
    lastFix = world.phone.gps ?? lastFix;
    return lastFix;
  }
  const field = (label, key, min, max) =>
    numberField(label, { min, max, value: () => fix()[key] }, (value) =>
      changePhone({ gps: { ...fix(), [key]: value } }),
    );

  return [
    toggle(
      "GPS has a fix",
      () => world.phone.gps !== null,
      (on) => changePhone({ gps: on ? fix() : null }),
    ),
    field("Latitude", "lat", -90, 90),
    field("Longitude", "lng", -180, 180),
    field("Accuracy (m)", "accuracyM", 1, 5000),
  ];
}

const hotspotNotice = () =>
  element(
    "div.row",
    { hidden: () => !world.phone.joinedSsid },
    element(
      "span.note",
      {},
      () => `On ${world.phone.joinedSsid}, so no internet`,
    ),
    button("Leave", () => changePhone({ joinedSsid: null })),
  );

const lastNotification = () =>
  element(
    "p.row.note",
    { hidden: () => !world.phone.notification },
    () => `Notification: ${world.phone.notification?.text}`,
  );

export function phonePanel() {
  const nextPhoneUrl = `${world.config.appUrl}/?phone=${(Number(phoneId) || 1) + 1}`;
  return [
    element(
      "div.heading",
      {},
      element("h2", {}, `Phone ${phoneId}`),
      element(
        "a",
        { href: nextPhoneUrl, target: "_blank" },
        "Open another phone",
      ),
    ),
    element(
      "div.card",
      {},
      hotspotNotice(),
      lastNotification(),
      condition("Airplane mode", "airplaneMode"),
      condition("Bluetooth on", "bluetoothOn"),
      Object.entries(PERMISSIONS).map(permission),
      fold("Position and map", gpsControls(), condition("Has a map", "hasMap")),
      fold(
        "Space and faults",
        numberField(
          "Free space (MB)",
          {
            min: 0,
            value: () => Math.round(world.phone.freeBytes / BYTES_PER_MB),
          },
          (megabytes) => changePhone({ freeBytes: megabytes * BYTES_PER_MB }),
        ),
        behaviour("Resetting Bluetooth", "bluetoothDestroy", [
          "works",
          "fails",
          "hangs",
        ]),
        behaviour("Joining WiFi", "wifiJoin", [
          "works",
          "declined",
          "unconfirmed",
        ]),
      ),
    ),
  ];
}
