import cors from "cors";
import express from "express";
import { WebSocketServer } from "ws";
import { listenOnLoopback, LOOPBACK_ORIGIN } from "../listen.js";
import { createCamera } from "./camera.js";
import { Refusal, replyToRefusal } from "./firmware/refusal.js";

const UNSUPPORTED_DATA = 1003;

// Only a browser needs these; a phone and a real camera do without.
const allowBrowsers = cors({
  origin: LOOPBACK_ORIGIN,
  maxAge: 7200,
  exposedHeaders: ["Accept-Ranges", "Content-Digest", "Content-Range", "ETag"],
});

// The protocol requires no Content-Type on requests.
const parseJsonBody = express.json({ limit: "256kb", type: () => true });

// Express knows an error handler by its four parameters.
function refuseBadJson(error, request, response, next) {
  const refusal = new Refusal(
    "invalidParameterValue",
    "The body is unreadable.",
  );
  const { status, body } = replyToRefusal("unknown", refusal);
  response.status(status).json(body);
}

/** A camera whose HTTP side listens on loopback: at `port` if that is free. */
export async function startCamera(options = {}) {
  const camera = createCamera(options);
  const app = express()
    .use(allowBrowsers, parseJsonBody, refuseBadJson)
    .use(camera.serve);
  const listener = await listenOnLoopback(app, options.port).catch(() =>
    listenOnLoopback(app),
  );
  // Closing idle connections would race with requests about to reuse them.
  listener.server.keepAliveTimeout = 0;
  camera.radio.device.label.origin = listener.url;

  const { close: halt } = camera;
  camera.close = () => {
    halt();
    return listener.close();
  };
  return camera;
}

/** Offers the air over WebSocket: one socket is one phone's radios. */
export async function startAirServer(air, port) {
  const listener = await listenOnLoopback(express(), port);
  const sockets = new WebSocketServer({
    server: listener.server,
    verifyClient: ({ origin }) => !origin || LOOPBACK_ORIGIN.test(origin),
  });

  sockets.on("connection", (socket, request) => {
    const area = new URL(request.url, listener.url).searchParams.get("area");
    const phone = air.open((message) => socket.send(JSON.stringify(message)), {
      area,
    });
    socket.on("close", phone.close);
    socket.on("error", () => socket.terminate());
    socket.on("message", (text) => {
      try {
        phone.send(JSON.parse(text));
      } catch {
        socket.close(UNSUPPORTED_DATA, "Not a message of the air.");
      }
    });
  });

  return {
    url: listener.url.replace("http", "ws"),
    close() {
      sockets.clients.forEach((socket) => socket.terminate());
      return listener.close();
    },
  };
}
