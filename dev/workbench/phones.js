import { WebSocketServer } from "ws";
import { LOOPBACK_ORIGIN } from "../listen.js";
import { USUAL_CONDITIONS, withChanges } from "../stand-ins/phone.js";

// A page answers each change with an empty one of its own.
const tell = (socket, changes) =>
  new Promise((resolve) => {
    socket.once("message", resolve).send(JSON.stringify(changes));
  });

/** The conditions of each browser phone, shared with its page over a socket. */
export function createPhones() {
  const conditions = new Map();
  const sockets = new WebSocketServer({
    noServer: true,
    verifyClient: ({ origin }) => LOOPBACK_ORIGIN.test(origin),
  });

  const get = (id) => conditions.get(id) ?? USUAL_CONDITIONS;

  /** Resolves once the phone's open pages have received the changes. */
  async function set(id, changes, sender) {
    conditions.set(id, withChanges(get(id), changes));
    const pages = [...sockets.clients].filter(
      (socket) => socket.phoneId === id && socket !== sender,
    );
    await Promise.all(pages.map((socket) => tell(socket, changes)));
  }

  function admit(socket, id) {
    // A reload is the app being killed: the phone lets go of its hotspot and screen.
    set(id, { joinedSsid: null, boundToWifi: false, awake: false });
    socket.phoneId = id;
    socket.on("message", (changes) => set(id, JSON.parse(changes), socket));
    socket.send(JSON.stringify(get(id)));
  }

  return {
    get,
    set,
    upgrade(request, connection, head) {
      const id = decodeURIComponent(request.url.split("/").at(-1));
      sockets.handleUpgrade(request, connection, head, (socket) =>
        admit(socket, id),
      );
    },
    close: () => sockets.clients.forEach((socket) => socket.terminate()),
  };
}
