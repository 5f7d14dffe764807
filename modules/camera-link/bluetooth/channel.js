import { z } from "zod";
import { fromBase64, toBase64, withDeadline } from "../../transport/index.js";
import { failure, ignore } from "../failures.js";
import { deferred } from "../promises.js";
import { explain } from "./errors.js";
import { createReassembler, toPackets } from "./framing.js";
import { REPLY_UUID, REQUEST_UUID, SERVICE_UUID } from "./gatt.js";

// The first write may wait for the user to accept the system's pairing dialog.
const FIRST_WRITE_LIMIT_MS = 30_000;
const WRITE_LIMIT_MS = 3000;
const MESSAGE_LIMIT_MS = 600_000;

const envelope = z.object({ id: z.int(), status: z.int(), body: z.unknown() });

/** Requests and replies over a connected camera's two characteristics. */
export function createBluetoothChannel({ manager, address, packetBytes }) {
  const reassembler = createReassembler();
  const awaited = new Map();
  const lifetime = new AbortController();
  const closed = deferred();
  const isOpen = () => !lifetime.signal.aborted;
  let writes = Promise.resolve();
  let lastId = 0;
  let shownPass;
  let writeLimitMs = FIRST_WRITE_LIMIT_MS;

  const subscriptions = [
    manager.onDeviceDisconnected(address, () => close()),
    manager.monitorCharacteristicForDevice(
      address,
      SERVICE_UUID,
      REPLY_UUID,
      (error, packet) => (error ? closeAfter(error) : receive(packet.value)),
    ),
  ];

  function close(reason = failure("linkLost")) {
    if (!isOpen()) return;
    lifetime.abort();
    subscriptions.forEach((subscription) => subscription.remove());
    manager.cancelDeviceConnection(address).catch(ignore);
    closed.resolve();
    awaited.forEach(({ reject }) => reject(reason));
  }

  function closeAfter(bleError) {
    const reason = explain(bleError);
    close(reason.code === "bluetoothFailed" ? failure("linkLost") : reason);
  }

  function receive(value) {
    try {
      const message = reassembler.push(fromBase64(value));
      if (message === undefined) return;
      const reply = envelope.parse(message);
      awaited.get(reply.id)?.resolve(reply);
    } catch (cause) {
      close(failure("garbled", { cause }));
    }
  }

  async function writePackets(message, { signal, allow }) {
    for (const packet of toPackets(message, packetBytes)) {
      if (signal.aborted) return;
      await manager.writeCharacteristicWithResponseForDevice(
        address,
        SERVICE_UUID,
        REQUEST_UUID,
        toBase64(packet),
      );
      writeLimitMs = WRITE_LIMIT_MS;
      allow(writeLimitMs);
    }
  }

  // A message that has begun is always finished, or the next would be misread.
  async function write(message, replyDeadline) {
    if (replyDeadline.signal.aborted) return;
    replyDeadline.allow(MESSAGE_LIMIT_MS);
    const writeAll = (deadline) => writePackets(message, deadline);
    await withDeadline(writeLimitMs, writeAll, { signal: lifetime.signal });
    replyDeadline.extend();
  }

  async function send({ path, body, pass }, { signal, timeoutMs }) {
    if (!isOpen()) throw failure("linkLost");

    const id = ++lastId;
    const message = { id, path, body, ...(pass !== shownPass && { pass }) };
    const exchange = (deadline) =>
      new Promise((resolve, reject) => {
        awaited.set(id, { resolve, reject });
        writes = writes.then(() => write(message, deadline)).catch(closeAfter);
      });

    try {
      const reply = await withDeadline(timeoutMs, exchange, { signal });
      shownPass = pass;
      return reply;
    } catch (error) {
      throw explain(error);
    } finally {
      awaited.delete(id);
    }
  }

  return { send, close, closed: closed.promise, isOpen };
}
