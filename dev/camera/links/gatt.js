import { createReassembler, toPackets } from "@gloaming/modules/camera-link";
import { nameOfCall } from "../firmware/osc.js";
import { busy, replyToRefusal } from "../firmware/refusal.js";

export const LEAST_MTU = 23;
const ATT_HEADER_BYTES = 3;
const GARBAGE = new Uint8Array(LEAST_MTU - ATT_HEADER_BYTES).fill(0xff);

/** One phone's Bluetooth connection: packets in, packets out. */
export function openGatt({ device, faults, answer }, { notify, onDrop }) {
  const { events, timers, tuning } = device;
  const reassembler = createReassembler();
  let mtu = LEAST_MTU;
  let pass;
  let isOpen = true;
  let lastSend = Promise.resolve();

  function close() {
    isOpen = false;
    events.off("bluetoothDown", drop);
  }

  function drop() {
    if (!isOpen) return;
    close();
    onDrop();
  }

  function send(packets) {
    lastSend = lastSend.then(async () => {
      for (const packet of packets) {
        await timers.wait(tuning.packetMs);
        if (!isOpen) return;
        notify(packet);
      }
    });
  }

  async function serve({ id, path, body }) {
    const name = nameOfCall({ path, body });
    const fault = faults.atRequest("bluetooth", name);
    if (fault.kind === "silence") return;
    if (fault.kind === "disconnect") return drop();
    if (fault.kind === "garbage") return send([GARBAGE]);
    const reply =
      fault.kind === "error"
        ? replyToRefusal(name, busy())
        : answer({ link: "bluetooth", path, body, pass });
    if (fault.kind === "loseReply") return drop();
    await timers.wait(fault.delayMs);
    send(toPackets({ id, ...reply }, mtu - ATT_HEADER_BYTES));
  }

  function write(packet) {
    let request;
    try {
      request = reassembler.push(packet.subarray(0, mtu - ATT_HEADER_BYTES));
    } catch {
      return drop();
    }
    if (!request) return;
    pass = request.pass ?? pass;
    serve(request);
  }

  function requestMtu(wanted) {
    mtu = Math.min(wanted, tuning.mtu);
    return mtu;
  }

  events.on("bluetoothDown", drop);
  return { write, requestMtu, drop, close };
}
