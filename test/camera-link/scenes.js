import assert from "node:assert/strict";
import { ignore } from "@gloaming/modules/camera-link";
import { sleep } from "@gloaming/modules/transport";
import { createAir, createCamera } from "../../dev/camera/index.js";
import { adopt, phoneInTheField } from "../support/link.js";
import { startVirtualTime } from "../support/virtualTime.js";

export const FAULT_KINDS = [
  "silence",
  "disconnect",
  "loseReply",
  "error",
  "garbage",
  "late",
];

export const HOTSPOT = { wifiMode: "hotspot" };

export const networkDetails = ({ ssid, password }) => ({
  wifiMode: "network",
  wifiSsid: ssid,
  wifiPassword: password,
});

/** A phone with no signal beside an unpaired camera, in virtual time. */
export async function besideCamera(cameraOptions) {
  const time = startVirtualTime();
  const camera = createCamera({ seed: 1, ...cameraOptions });
  const cameras = [camera];
  const air = createAir(cameras);
  const field = await phoneInTheField({ air });

  async function close() {
    await time.settle(field.close()).finally(time.stop);
  }
  return { ...field, time, camera, cameras, air, close };
}

/** The same once the camera is in the list and connected over Bluetooth. */
export async function connectedScene(t, { role, ...cameraOptions } = {}) {
  const scene = await besideCamera(cameraOptions);
  t.after(scene.close);
  const cameraId = await adopt(scene.cloud, scene.camera, role);
  await scene.time.settle(scene.link.connect(cameraId));
  return { ...scene, cameraId, state: scene.link.store.getState };
}

/** Takes up one of the camera's connections as a huge file would. Returns the way to stop. */
export function downloadEndlessly({ link }) {
  const download = new AbortController();
  async function trickle({ signal, extend }) {
    for (;;) await sleep(1000, signal).then(extend);
  }

  const options = { priority: "bulk", signal: download.signal };
  link.camera().files.readWhole({ id: 1 }, options, trickle).catch(ignore);
  return () => download.abort();
}

export async function expectNothingLeft({ air, cameras, platform, time }) {
  await time.pass(0);
  assert.deepEqual(air.usage(), { scans: 0, connections: 0, joins: 0 });
  assert.equal(platform.bluetooth.countListeners(), 0);
  // Cameras share the clock, and their own timers end with their power.
  cameras.forEach((camera) => camera.setPower(false));
  assert.equal(time.countTimers(), 0);
}

const realTime = {
  settle: (promise) => promise,
  async until(condition) {
    while (!condition()) await new Promise((wake) => setTimeout(wake, 5));
  },
};

/** Someone working through the Add camera screen. Each step gives the session after it. */
export function pairingUser({ link, camera, time = realTime }) {
  const pairing = link.createPairing();
  const session = pairing.store.getState;
  const after = (promise) => time.settle(promise).then(() => session());
  const hasFailed = () => session().state === "failed";

  const user = {
    pairing,
    session,
    async search() {
      pairing.start();
      await time.until(() => hasFailed() || session().cameras.length > 0);
      return session();
    },
    choose: () => after(pairing.choose(camera.describe().serial)),
    enterCode: (code = camera.code) => after(pairing.submitCode(code)),
    chooseWifi: (details = HOTSPOT) => after(pairing.submitWifi(details)),
    name: () => after(pairing.finish({ name: "Heron bend", siteId: null })),

    /** Goes as far as the camera allows. */
    async pair() {
      for (const step of [
        "search",
        "choose",
        "enterCode",
        "chooseWifi",
        "name",
      ]) {
        await user[step]();
        if (hasFailed()) break;
      }
      return session();
    },
  };
  return user;
}
