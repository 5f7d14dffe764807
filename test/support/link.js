// The app's own camera link on a phone made of stand-ins.
import { randomUUID } from "node:crypto";
import { createCameraLink } from "@gloaming/modules/camera-link";
import { createCloud } from "@gloaming/modules/cloud-sync";
import { createStore } from "zustand/vanilla";
import { createAir, createCamera, startFarm } from "../../dev/camera/index.js";
import { nodeStandIns } from "../../dev/stand-ins/node.js";
import { createPhone } from "../../dev/stand-ins/phone.js";

function signedInAccounts() {
  const session = { userId: randomUUID(), deviceId: randomUUID(), token: "" };
  return {
    store: createStore(() => ({ session })),
    onSessionEnd: () => () => {},
  };
}

/** A signed-in phone with no signal, near an in-process `air` or a farm's `airUrl`. */
export async function phoneInTheField({ air, airUrl }) {
  const phone = createPhone({
    air,
    airUrl,
    apiUrl: "http://server.invalid",
    conditions: { airplaneMode: true },
  });
  const platform = nodeStandIns(phone);
  const cloud = createCloud({ platform, accounts: signedInAccounts() });
  await cloud.start();
  cloud.setPaused(true);

  const fetch = air?.fetch ?? platform.fetch;
  const link = createCameraLink({ platform: { ...platform, fetch }, cloud });

  async function close() {
    await link.stop();
    await cloud.stop();
  }
  return { phone, platform: { ...platform, fetch }, cloud, link, close };
}

/** Puts a camera in the phone's list without pairing, and resolves with its id. */
export function adopt(cloud, camera, role = "owner") {
  const { claimNumber, secret } = camera.claim();
  const { serial, model, firmware } = camera.describe();
  return cloud.addCamera({
    serial,
    model,
    firmware,
    name: "Heron bend",
    wifiMode: "hotspot",
    claimNumber,
    claimSecret: secret,
    pass: camera.passFor({ role, deviceId: cloud.deviceId }),
  });
}

async function placeCamera(options, sockets) {
  if (!sockets) {
    const camera = createCamera(options);
    const remove = () => camera.setPower(false);
    return { camera, air: createAir([camera]), remove };
  }
  const farm = await startFarm({ cameras: [] });
  const camera = await farm.add(options);
  return { camera, farm, airUrl: farm.airUrl, remove: farm.close };
}

/** Without `sockets` everything stays in this process, so mock timers work. */
export async function connectedLink({
  camera: options = {},
  role,
  wifi = true,
  sockets = true,
} = {}) {
  const { remove, ...site } = await placeCamera(options, sockets);
  const field = await phoneInTheField(site);
  const cameraId = await adopt(field.cloud, site.camera, role);

  const release = field.link.hold();
  await field.link.connect(cameraId);
  if (wifi) await field.link.needWifi();

  const close = () => field.close().then(remove);
  return { ...site, ...field, cameraId, release, close };
}
