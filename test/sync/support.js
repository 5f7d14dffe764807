import { after, before } from "node:test";
import { signUp } from "../support/accounts.js";
import { newCamera } from "../support/edits.js";
import { signedInPhone } from "../support/phones.js";
import { startTestServer } from "../support/server.js";

export const SPOT = { lat: 51.50721, lng: -0.12758, accuracyM: 5 };

export const pairedCamera = (fields) => newCamera(fields).fields;
export const namesOn = (phone, kind = "camera") =>
  phone
    .rows(kind)
    .map(({ name }) => name)
    .sort();

export const goOffline = (phone) => phone.set({ airplaneMode: true });

export function goOnline(phone) {
  phone.set({ airplaneMode: false });
  return phone.cloud.syncNow();
}

export async function storedText({ storage }) {
  const pairs = await storage.multiGet(await storage.getAllKeys());
  return pairs.flat().join("\n");
}

/** Routes the phone's requests through `handle({url, method}, send)`. */
export function intercept({ platform }, handle) {
  const { fetch } = platform;
  platform.fetch = (url, options) =>
    handle({ url, ...options }, (to = url) => fetch(to, options));
}

/** Runs the real server for one file's tests, and makes phones that close with their test. */
export function usingServer() {
  const backend = {};
  before(async () => Object.assign(backend, await startTestServer()));
  after(() => backend.close());

  async function openPhone(t, options) {
    const phone = await signedInPhone(backend, options);
    t.after(phone.close);
    return phone;
  }

  /** A phone with one synced camera, and a bare `client` of the same account. */
  async function phoneWithCamera(t, options) {
    const client = await signUp(backend);
    const phone = await openPhone(t, { account: client, ...options });
    const cameraId = await phone.cloud.addCamera(pairedCamera({ name: "Oak" }));
    await phone.cloud.syncNow();
    return { phone, client, cameraId };
  }

  return { backend, openPhone, phoneWithCamera };
}
