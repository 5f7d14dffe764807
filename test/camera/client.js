// A bare client of the camera protocol, over the in-process air.
import { EventEmitter, once } from "node:events";
import { createReassembler, toPackets } from "@gloaming/modules/camera-link";
import { createAir, createCamera } from "../../dev/camera/index.js";

const PACKET_BYTES = 20;

/** `command` resolves to the results, or to the error. */
const withCommand = (call) => ({
  call,
  async command(name, parameters, _requestId) {
    const request = { name: `camera.${name}`, parameters, _requestId };
    const { body } = await call("/osc/commands/execute", request);
    return body.results ?? body.error ?? body;
  },
});

export function overWifi(camera, pass) {
  const authorization = pass ? { Authorization: `Bearer ${pass}` } : {};
  const get = (url, headers, init) =>
    camera.fetch(new URL(url, camera.origin), {
      ...init,
      headers: { ...authorization, ...headers },
    });

  async function call(path, body) {
    const response = await get(path, {}, { body: JSON.stringify(body) });
    return { status: response.status, body: await response.json() };
  }
  return { get, ...withCommand(call) };
}

export async function overBluetooth(camera, pass) {
  const { address } = camera;
  const heard = new EventEmitter();
  const reassembler = createReassembler();
  const radio = createAir([camera]).open((message) =>
    heard.emit(message.type, message),
  );

  heard.on("notification", ({ value }) => {
    const reply = reassembler.push(Buffer.from(value, "base64"));
    if (reply) heard.emit("answer", reply);
  });

  async function ask(message) {
    const replying = once(heard, "reply");
    radio.send({ address, ...message });
    const [reply] = await replying;
    return reply;
  }

  async function call(path, body) {
    const answering = once(heard, "answer");
    for (const packet of toPackets({ id: 1, path, body, pass }, PACKET_BYTES)) {
      await ask({
        type: "write",
        value: Buffer.from(packet).toString("base64"),
      });
    }
    const [answer] = await answering;
    return answer;
  }

  await ask({ type: "connect" });
  return { ask, heard, ...withCommand(call) };
}

export function newCamera(t, options) {
  const camera = createCamera(options);
  t.after(camera.close);
  return camera;
}

/** A claimed camera on the local network, and its owner's client. */
export function ownedCamera(t, options) {
  const camera = newCamera(t, options);
  const { pass } = camera.claim();
  camera.joinNetwork();
  const client = overWifi(camera, pass);
  const list = (parameters) =>
    client.command("listFiles", {
      fileType: "all",
      entryCount: 1000,
      ...parameters,
    });
  return { camera, pass, list, ...client };
}

export const bodyOf = async (responding) =>
  Buffer.from(await (await responding).arrayBuffer());
