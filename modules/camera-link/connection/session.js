import { abortedFailure } from "../../transport/index.js";
import { isLinkFault, isPassRefused } from "../failures.js";
import { createOscCamera } from "../osc/camera.js";
import { controlOver, createControl } from "../osc/control.js";
import { createWire } from "../osc/wire.js";
import { shared } from "../promises.js";
import { createBluetoothLink } from "./bluetoothLink.js";
import { createBookkeeping } from "./bookkeeping.js";
import { createPass } from "./pass.js";
import { createRouter } from "./router.js";
import { createStatusLog } from "./statusLog.js";
import { createWifiLink } from "./wifiLink.js";

export const HEARTBEAT_MS = 4000;

/** One camera's two links, from the first Connect until the user leaves it. */
export function createSession(cameraId, parts) {
  const { platform, cloud, radio, phoneWifi } = parts;
  const { fetch, crypto } = platform;
  const lifetime = new AbortController();
  const { signal } = lifetime;

  const getRecord = () => cloud.select.camera(cloud.store.getState(), cameraId);
  const { serial } = getRecord();

  /** Work that has been called off has no more say. */
  function publish(changes, workSignal) {
    if (!signal.aborted && !workSignal?.aborted) parts.publish(changes);
  }

  const pass = createPass(cloud, cameraId, signal);
  const statusLog = createStatusLog((status) => publish({ status }));

  // A pass opens one camera only, so an answer also proves which camera this is.
  const greet = pass.renewing((channel, greetSignal) =>
    statusLog.record(
      controlOver(channel, pass.current()).readStatus({ signal: greetSignal }),
    ),
  );

  const common = { serial, pass, greet, publish };
  const bluetooth = createBluetoothLink({ ...common, radio });
  const wifi = createWifiLink({
    ...common,
    fetch,
    phoneWifi,
    bluetooth,
    getControl: () => control,
    getAddress: () => getRecord()?.address,
  });
  const router = createRouter({ bluetooth, wifi });
  const wire = createWire({ serial, router, wifi, pass, crypto });
  const control = createControl(wire);
  const camera = createOscCamera(wire);
  const exchangeNews = createBookkeeping({ cloud, getRecord, control, camera });

  const isUp = () => Boolean(bluetooth.channel() ?? wifi.channel());

  async function bringUp(link) {
    if (signal.aborted) throw abortedFailure();
    await link.need();
  }

  async function bringUpEither() {
    try {
      if (await wifi.findOnNetwork(signal)) return await bringUp(wifi);
    } catch (error) {
      if (isPassRefused(error)) throw error;
    }
    return bringUp(bluetooth);
  }

  const connect = shared(async () => {
    if (isUp()) return;
    publish({ isFinding: true, error: null, wifiError: null });
    try {
      await parts.previousClosed;
      await pass.load();
      await bringUpEither();
    } catch (error) {
      publish({ isFinding: false, error, wifiError: null });
      throw error;
    }
    publish({ isFinding: false });
    // Not awaited: over Bluetooth it takes seconds, and the camera is usable meanwhile.
    exchangeNews(statusLog.latest(), signal);
  });

  async function refreshStatus() {
    const status = await statusLog.record(control.readStatus({ signal }));
    await exchangeNews(status, signal);
    return status;
  }

  async function dropLinks() {
    await wifi.drop();
    await bluetooth.drop();
  }

  async function beat() {
    if (!isUp()) return;
    try {
      await refreshStatus();
    } catch (error) {
      if (isLinkFault(error)) bluetooth.channel()?.close();
      if (!isPassRefused(error)) return;
      await dropLinks();
      publish({ error });
    }
  }

  const heartbeat = setInterval(shared(beat), HEARTBEAT_MS);

  async function close() {
    clearInterval(heartbeat);
    lifetime.abort();
    await dropLinks();
    await parts.previousClosed;
  }

  return {
    cameraId,
    camera,
    control,
    signal,
    connect,
    needBluetooth: () => connect().then(() => bringUp(bluetooth)),
    needWifi: () => connect().then(() => bringUp(wifi)),
    dropWifi: wifi.drop,
    refreshStatus,
    close,
  };
}
