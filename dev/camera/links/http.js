import { nameOfCall } from "../firmware/osc.js";
import { busy, replyToRefusal } from "../firmware/refusal.js";
import { download } from "./downloads.js";
import { createBandwidth, createConnectionLimit } from "./limits.js";
import { sendReply } from "./sendReply.js";
import { createStream } from "./stream.js";

const SMALL_PICTURES = ["thumb", "preview"];
const GARBAGE = "<html>\u0000\u00ff";

function nameOf({ path, query, body }) {
  if (!path.startsWith("/files/")) return nameOfCall({ path, body });
  return SMALL_PICTURES.find((size) => size === query.get("type")) ?? "file";
}

function readRequest({ url, headers, body }, origin) {
  const { pathname: path, searchParams: query } = new URL(url, origin);
  const pass = headers.authorization?.replace(/^Bearer /, "");
  const name = nameOf({ path, query, body });
  return { link: "wifi", name, path, query, headers, body, pass };
}

function jsonReply({ status, body, text = JSON.stringify(body) }) {
  const bytes = Buffer.from(text);
  const headers = {
    "Content-Type": "application/json; charset=utf-8",
    "Content-Length": bytes.length,
  };
  return { status, headers, chunks: [bytes] };
}

/** The camera's HTTP side. `serve` writes to a real response or an in-process one. */
export function createHttp({ device, faults, answer, guests }) {
  const { events, label, timers, tuning, wifi } = device;
  const pace = createBandwidth(device);
  const limit = createConnectionLimit(device);
  const stream = createStream(device);
  const responses = new Map();

  function isReachable() {
    const { mode, phase } = wifi.report();
    return phase === "ready" && (mode === "network" || guests.size > 0);
  }

  function track(request, response) {
    responses.set(request, response);
    response.on("close", () => {
      responses.delete(request);
      limit.leave(request);
      stream.watchers.delete(request);
    });
  }

  /** A command that takes the WiFi down is still answered. */
  function answerCall(request) {
    const response = responses.get(request);
    responses.delete(request);
    const reply = answer(request);
    responses.set(request, response);
    return jsonReply(reply);
  }

  async function replyTo(request, { kind }) {
    try {
      if (kind === "error") throw busy();
      if (kind === "garbage") return jsonReply({ status: 200, text: GARBAGE });
      if (request.name === "stream") return stream.watch(request);
      if (request.path.startsWith("/files/"))
        return await download(device, request);
      return answerCall(request);
    } catch (error) {
      return jsonReply(replyToRefusal(request.name, error));
    }
  }

  async function serve(incoming, response) {
    if (!isReachable()) return response.destroy();
    const request = readRequest(incoming, label.origin);
    track(request, response);
    const hasTurn = request.name === "stream" || (await limit.enter(request));
    if (response.destroyed) return;

    const fault = hasTurn
      ? faults.atRequest("wifi", request.name)
      : { kind: "error", delayMs: 0 };
    if (fault.kind === "silence") return;
    if (fault.kind === "disconnect" || response.destroyed)
      return response.destroy();
    const [reply] = await Promise.all([
      replyTo(request, fault),
      timers.wait(tuning.firstByteMs + fault.delayMs),
    ]);
    if (fault.kind === "loseReply") return response.destroy();
    await sendReply(response, { fault, ...reply, chunks: pace(reply.chunks) });
    limit.leave(request);
  }

  const dropAll = () => responses.forEach((response) => response.destroy());
  events.on("wifiDown", dropAll);

  return { serve, dropAll, stream, peakConnections: limit.peak };
}
