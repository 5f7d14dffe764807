import WebSocket from "isomorphic-ws";

/** The same shape as an in-process `air.open`, over the camera farm's socket. */
function openSocket(url, onMessage) {
  const socket = new WebSocket(url);
  const opened = new Promise((resolve) => {
    socket.onopen = resolve;
  });
  socket.onmessage = ({ data }) => onMessage(JSON.parse(data));
  socket.onerror = socket.onclose = () => onMessage({ type: "airClosed" });

  return {
    send: (message) => opened.then(() => socket.send(JSON.stringify(message))),
    close: () => opened.then(() => socket.close()),
  };
}

/**
 * One of a simulated phone's radios, on `phone.air` in this process or else at
 * `phone.airUrl`. Closing it ends its scan, its connections and its WiFi join.
 */
export function openAntenna(phone, onEvent) {
  const asked = new Map();
  let lastRef = 0;
  let isOpen = true;

  function onMessage(message) {
    if (!isOpen) return;
    if (message.type !== "reply") return onEvent(message);
    asked.get(message.ref)?.(message);
    asked.delete(message.ref);
  }

  const air = phone.air?.open(onMessage) ?? openSocket(phone.airUrl, onMessage);

  return {
    send: (message) => air.send(message),
    ask: (message) =>
      new Promise((resolve) => {
        const ref = ++lastRef;
        asked.set(ref, resolve);
        air.send({ ...message, ref });
      }),
    close() {
      isOpen = false;
      air.close();
    },
  };
}
