import { createCaller } from "./caller.js";
import {
  claimResults,
  codeResults,
  infoReply,
  revocationResults,
  stateReply,
  wifiReport,
} from "./replies.js";
import { toStatus } from "./status.js";

const BRISK_REPLY_MS = 3500;

// Each repeat of a wrong code would cost the user another of their five tries.
const ONE_PATIENT_TRY = { retries: 0, timeoutMs: 30_000 };

/** What the link itself asks of a camera. Each takes `{signal}` last. */
export function createControl({ call, command }) {
  const withParameters = (name, fixed) => (parameters, options) =>
    command(`camera.${name}`, parameters, { ...fixed, ...options });
  const plain = (name, fixed) => (options) =>
    withParameters(name, fixed)(undefined, options);

  const overBluetooth = (schema) => ({ bluetoothOnly: true, schema });
  const once = { once: true };

  async function readStatus(options) {
    const askedAt = Date.now();
    const { state } = await call("/osc/state", undefined, stateReply, options);
    return toStatus(state, (askedAt + Date.now()) / 2);
  }

  return {
    readInfo: (options) => call("/osc/info", undefined, infoReply, options),
    readStatus,

    takePhoto: plain("takePicture", once),
    startRecording: plain("startCapture", once),
    stopRecording: plain("stopCapture", once),

    setWifi: withParameters("_setWifi", overBluetooth(wifiReport)),
    wakeWifi: plain("_wakeWifi", overBluetooth(wifiReport)),
    readWifi: plain("_getWifi", overBluetooth(wifiReport)),
    keepWifiAwake: plain("_keepAlive"),
    sleepWifi: plain("_sleepWifi"),

    checkCode: withParameters("_checkCode", {
      ...overBluetooth(codeResults),
      ...ONE_PATIENT_TRY,
    }),
    claim: withParameters("_claim", overBluetooth(claimResults)),
    unclaim: plain("_unclaim"),
    applyRevocations: withParameters("_applyRevocations", {
      schema: revocationResults,
    }),
  };
}

/**
 * The same over one channel alone, for before a link is trusted. A first reply
 * can be missed while Bluetooth is still subscribing, so repeats come sooner.
 */
export function controlOver(channel, pass) {
  const send = (message, options) =>
    channel.send({ ...message, pass }, options);
  return createControl(createCaller(send, { replyLimitMs: BRISK_REPLY_MS }));
}
