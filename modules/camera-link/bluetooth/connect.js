import { sleep, untilAborted, withDeadline } from "../../transport/index.js";
import { ignore, isLinkFault } from "../failures.js";
import { createBluetoothChannel } from "./channel.js";
import { explain } from "./errors.js";

const TRIES = 3;
const RETRY_PAUSE_MS = 500;
const CONNECT_OPTIONS = { timeout: 6000 };

const DEFAULT_MTU = 23;
const WANTED_MTU = 515;
const MTU_OVERHEAD = 3;
const MTU_LIMIT_MS = 2000;

/** Bigger packets are only quicker, so a refusal or a silence is no failure. */
async function agreePacketBytes(manager, address, signal) {
  const { mtu } = await withDeadline(
    MTU_LIMIT_MS,
    () => manager.requestMTUForDevice(address, WANTED_MTU),
    { signal },
  ).catch(() => ({ mtu: DEFAULT_MTU }));

  return Math.min(mtu, WANTED_MTU) - MTU_OVERHEAD;
}

async function openChannel(manager, address, signal) {
  const wait = (call) => untilAborted(call, signal);
  try {
    await wait(manager.connectToDevice(address, CONNECT_OPTIONS));
    await wait(manager.discoverAllServicesAndCharacteristicsForDevice(address));
    const packetBytes = await wait(agreePacketBytes(manager, address, signal));
    return createBluetoothChannel({ manager, address, packetBytes });
  } catch (error) {
    manager.cancelDeviceConnection(address).catch(ignore);
    throw explain(error);
  }
}

async function connectOnce(manager, address, { signal, greet }) {
  const channel = await openChannel(manager, address, signal);
  try {
    return { channel, greeting: await greet(channel, signal) };
  } catch (error) {
    channel.close();
    throw error;
  }
}

/**
 * Resolves once `greet` has had an answer over the new channel. A sleeping
 * camera often fails its first connect, so passing faults are tried again.
 */
export async function connectAndGreet(manager, address, options) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await connectOnce(manager, address, options);
    } catch (error) {
      const mayPass = error.code === "bluetoothFailed" || isLinkFault(error);
      if (!mayPass || tries === TRIES) throw error;
    }
    await sleep(RETRY_PAUSE_MS, options.signal);
  }
}
