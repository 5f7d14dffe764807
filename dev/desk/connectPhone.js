import { createPhone } from "../stand-ins/phone.js";

const RECEIVED = "{}";

/** A phone whose conditions follow the workbench, and show on it. */
export async function connectPhone(workbenchUrl, id) {
  const config = await (await fetch(`${workbenchUrl}/config`)).json();
  const phone = createPhone({ ...config, id, workbenchUrl });

  const socket = new WebSocket(
    `${workbenchUrl}/phones/${encodeURIComponent(id)}`,
  );
  socket.addEventListener("message", ({ data }) => {
    phone.set(JSON.parse(data));
    socket.send(RECEIVED);
  });
  await new Promise((resolve) =>
    socket.addEventListener("message", resolve, { once: true }),
  );

  return {
    ...phone,
    set(changes) {
      phone.set(changes);
      socket.send(JSON.stringify(changes));
    },
  };
}
