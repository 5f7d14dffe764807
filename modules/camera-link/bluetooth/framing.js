import { decodeText, encodeText } from "../../transport/index.js";
import { failure } from "../failures.js";

const HEADER_BYTES = 4;
const MAX_MESSAGE_BYTES = 262_144;

/** Cuts a message, led by its length, into packets of at most `packetBytes`. */
export function toPackets(message, packetBytes) {
  const json = encodeText(JSON.stringify(message));
  const frame = new Uint8Array(HEADER_BYTES + json.length);
  new DataView(frame.buffer).setUint32(0, json.length);
  frame.set(json, HEADER_BYTES);

  const packets = [];
  for (let start = 0; start < frame.length; start += packetBytes) {
    packets.push(frame.subarray(start, start + packetBytes));
  }
  return packets;
}

function declaredLength(packet) {
  if (packet.length < HEADER_BYTES) throw failure("garbled");
  const length = new DataView(packet.buffer, packet.byteOffset).getUint32(0);
  if (length > MAX_MESSAGE_BYTES) throw failure("garbled");
  return length;
}

function parse(frame) {
  try {
    return JSON.parse(decodeText(frame.subarray(HEADER_BYTES)));
  } catch (cause) {
    throw failure("garbled", { cause });
  }
}

/**
 * `push(packet)` returns the message that the packet completes, if any. Once it
 * has thrown, the place in the stream is lost and the link must be dropped.
 */
export function createReassembler() {
  let frame = null;
  let filled = 0;

  function push(packet) {
    frame ??= new Uint8Array(HEADER_BYTES + declaredLength(packet));
    if (filled + packet.length > frame.length) throw failure("garbled");

    frame.set(packet, filled);
    filled += packet.length;
    if (filled < frame.length) return undefined;

    const whole = frame;
    frame = null;
    filled = 0;
    return parse(whole);
  }

  return { push };
}
