import { PROFILES } from "../camera/profiles.js";
import { createRandom } from "../camera/random.js";

const lasting = (fault) => (camera) =>
  camera.addFault({ ...fault, times: Infinity });

const tuned = (changes) => (camera) => {
  const { tuning } = camera.describe();
  const before = Object.keys(changes).map((key) => [key, tuning[key]]);
  camera.tune(changes);
  return () => camera.tune(Object.fromEntries(before));
};

function frozenStream(camera) {
  camera.freezeStream(true);
  return () => camera.freezeStream(false);
}

/** The workbench's fault switches. Each starts its trouble and returns what ends it. */
export const TROUBLES = {
  "As slow as in the field": tuned(PROFILES.field(createRandom(1))),
  "Does not advertise": lasting({ on: "advertise", kind: "silence" }),
  "Bluetooth will not connect": lasting({ on: "connect", kind: "error" }),
  "Silent on Bluetooth": lasting({
    on: "request",
    link: "bluetooth",
    kind: "silence",
  }),
  "Hotspot cannot be joined": lasting({ on: "join", kind: "error" }),
  "Silent on WiFi": lasting({ on: "request", link: "wifi", kind: "silence" }),
  "Answers with garbage": lasting({ on: "request", kind: "garbage" }),
  "Loses its reply to a capture": lasting({
    on: "camera.takePicture",
    kind: "loseReply",
  }),
  "Stream is frozen": frozenStream,
  "Downloads break off": lasting({ on: "file", kind: "cut" }),
  "Downloads are damaged": lasting({ on: "file", kind: "damage" }),
  "Ignores Range": tuned({ honoursRange: false }),
  "Allows one connection": tuned({ maxConnections: 1 }),
};
