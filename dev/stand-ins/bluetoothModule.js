import { openAntenna } from "./antenna.js";

const ERROR_CODES = {
  destroyed: 0,
  cancelled: 2,
  unauthorised: 101,
  off: 102,
  connectFailed: 201,
  disconnected: 201,
  notConnected: 205,
  notDiscovered: 302,
  writeFailed: 401,
};

const SCANS_PER_WINDOW = 5;
const SCAN_WINDOW_MS = 30_000;

export const bleError = (reason) =>
  Object.assign(new Error(reason), { reason, errorCode: ERROR_CODES[reason] });

/** The native half of the Bluetooth library: one per phone, whichever manager calls. */
export function createBluetoothModule(phone) {
  const listeners = new Set();
  const links = new Map();
  const scanStarts = [];
  let antenna = null;

  const emit = (event) => [...listeners].forEach((hear) => hear(event));
  const isOn = () => phone.store.getState().bluetoothOn;
  const state = () => (isOn() ? "PoweredOn" : "PoweredOff");

  function endLink(address, reason) {
    const link = links.get(address);
    if (!link) return;
    links.delete(address);
    link.waiting.forEach((reject) => reject(bleError(reason)));
    emit({ type: "disconnected", address });
  }

  function hangUp(address, reason) {
    antenna?.send({ type: "disconnect", address });
    endLink(address, reason);
  }

  function shutDown(reason) {
    antenna?.close();
    antenna = null;
    [...links.keys()].forEach((address) => endLink(address, reason));
  }

  function onAir(event) {
    if (event.type === "airClosed") shutDown("disconnected");
    else if (event.type === "disconnected") endLink(event.address, event.type);
    else emit(event);
  }

  function air() {
    const { permissions } = phone.store.getState();
    if (permissions.bluetooth !== "granted") throw bleError("unauthorised");
    if (!isOn()) throw bleError("off");
    antenna ??= openAntenna(phone, onAir);
    return antenna;
  }

  function linkTo(address) {
    if (!links.has(address)) throw bleError("notConnected");
    return links.get(address);
  }

  /** A request that also ends when its link does. */
  function ask(message) {
    const { waiting } = linkTo(message.address);
    return new Promise((resolve, reject) => {
      waiting.add(reject);
      antenna.ask(message).then((reply) => {
        waiting.delete(reject);
        if (reply.error) reject(bleError(reply.error));
        else resolve(reply);
      });
    });
  }

  async function connect(address, { timeout = 30_000 } = {}) {
    air();
    if (links.has(address)) hangUp(address, "cancelled");
    const link = { waiting: new Set(), isDiscovered: false };
    links.set(address, link);

    const timer = setTimeout(() => hangUp(address, "cancelled"), timeout);
    try {
      return await ask({ type: "connect", address });
    } catch (error) {
      if (links.get(address) === link) endLink(address, "connectFailed");
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  // Failures reach the listener, and a scan over Android's limit just finds nothing.
  function startScan() {
    const since = Date.now() - SCAN_WINDOW_MS;
    if (scanStarts.at(-SCANS_PER_WINDOW) > since) return;
    try {
      air().send({ type: "scan" });
      scanStarts.push(Date.now());
    } catch (error) {
      emit({ type: "advertisement", error });
    }
  }

  phone.store.subscribe(({ bluetoothOn }, before) => {
    if (bluetoothOn === before.bluetoothOn) return;
    if (!bluetoothOn) {
      shutDown("off");
      emit({ type: "advertisement", error: bleError("off") });
    }
    emit({ type: "state", state: state() });
  });

  return {
    listeners,
    state,
    startScan,
    stopScan: () => antenna?.send({ type: "stopScan" }),
    connect,
    cancel(address) {
      linkTo(address);
      hangUp(address, "cancelled");
    },
    discover(address) {
      linkTo(address).isDiscovered = true;
    },
    requestMtu: (address, mtu) => ask({ type: "requestMtu", address, mtu }),
    write(address, value) {
      if (!linkTo(address).isDiscovered) throw bleError("notDiscovered");
      return ask({ type: "write", address, value });
    },
    destroyClient: () => shutDown("destroyed"),
  };
}
