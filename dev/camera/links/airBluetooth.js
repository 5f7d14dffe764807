import { SERVICE_UUID } from "@gloaming/modules/camera-link";
import { LEAST_MTU, openGatt } from "./gatt.js";

const COMPANY_ID = Buffer.from([0xff, 0xff]);
const SCAN_TICK_MS = 125;
const RSSI_WOBBLE = 3;
const FAILING = ["error", "garbage", "disconnect", "loseReply"];

function advertisementOf({ device: { label }, random, rssi }) {
  const data = Buffer.concat([COMPANY_ID, Buffer.from(label.serial)]);
  return {
    type: "advertisement",
    address: label.address,
    localName: label.name,
    rssi: rssi + random.integer(-RSSI_WOBBLE, RSSI_WOBBLE),
    serviceUUIDs: [SERVICE_UUID],
    manufacturerData: data.toString("base64"),
  };
}

function createScanner(nearby, tell) {
  const heardAtMs = new Map();
  let timer = null;

  async function advertise(radio) {
    heardAtMs.set(radio, Date.now());
    const { kind, delayMs } = radio.faults.atRadioStep(
      "bluetooth",
      "advertise",
    );
    await radio.device.timers.wait(delayMs);
    if (timer && kind !== "silence" && !FAILING.includes(kind)) {
      tell(advertisementOf(radio));
    }
  }

  function listen() {
    for (const radio of nearby()) {
      const quietMs = Date.now() - (heardAtMs.get(radio) ?? -Infinity);
      if (quietMs >= radio.device.tuning.advertiseMs) advertise(radio);
    }
  }

  function stopScan() {
    clearInterval(timer);
    timer = null;
    heardAtMs.clear();
  }

  function scan() {
    timer ??= setInterval(listen, SCAN_TICK_MS);
    listen();
  }

  return { scan, stopScan, isScanning: () => timer !== null };
}

/** One phone's Bluetooth radio. `nearby()` lists the cameras that it can hear. */
export function createPhoneBluetooth(nearby, tell) {
  const { scan, stopScan, isScanning } = createScanner(nearby, tell);
  const connections = new Map();
  const attempts = new Map();

  function disconnect({ address }) {
    attempts.delete(address);
    connections.get(address)?.close();
    connections.delete(address);
  }

  const open = (radio, address) =>
    openGatt(radio, {
      notify(packet) {
        const value = Buffer.from(packet).toString("base64");
        tell({ type: "notification", address, value });
      },
      onDrop() {
        connections.delete(address);
        tell({ type: "disconnected", address });
      },
    });

  async function connect({ address }, reply) {
    disconnect({ address });
    const radio = nearby().find(
      ({ device }) => device.label.address === address,
    );
    if (!radio) return;
    attempts.set(address, reply);
    const { kind, delayMs } = radio.faults.atRadioStep("bluetooth", "connect");
    await radio.device.timers.wait(radio.device.tuning.connectMs + delayMs);
    if (attempts.get(address) !== reply || kind === "silence") return;
    if (FAILING.includes(kind) || radio.missesConnect()) {
      return reply({ error: "connectFailed" });
    }
    connections.set(address, { ...open(radio, address), radio });
    reply({ mtu: LEAST_MTU });
  }

  async function write({ address, value }, reply) {
    const connection = connections.get(address);
    if (!connection) return reply({ error: "notConnected" });
    const { faults, device } = connection.radio;
    const { kind, delayMs } = faults.atRadioStep("bluetooth", "write");
    if (kind === "silence") return;
    if (kind === "disconnect") connection.drop();
    await device.timers.wait(device.tuning.packetMs + delayMs);
    if (connections.get(address) !== connection) {
      return reply({ error: "notConnected" });
    }
    if (FAILING.includes(kind)) return reply({ error: "writeFailed" });
    reply({});
    connection.write(Buffer.from(value, "base64"));
  }

  function requestMtu({ address, mtu }, reply) {
    const connection = connections.get(address);
    if (!connection) return reply({ error: "notConnected" });
    reply({ mtu: connection.requestMtu(mtu) });
  }

  return {
    handlers: { scan, stopScan, connect, disconnect, requestMtu, write },
    isScanning,
    connectionCount: () => connections.size,
    switchOff() {
      stopScan();
      attempts.forEach((_, address) => disconnect({ address }));
    },
  };
}
