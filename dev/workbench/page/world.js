import { redraw } from "./dom.js";

export const phoneId = new URLSearchParams(location.search).get("phone") ?? "1";
const phonePath = `/phones/${encodeURIComponent(phoneId)}`;

/** What the service last said: `config`, `bench`, `phone` and `mail`. */
export const world = { refusal: "", isLost: false };

async function call(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

export async function refresh() {
  try {
    const paths = ["/config", "/cameras", phonePath, "/mail"];
    const [config, bench, phone, mail] = await Promise.all(
      paths.map((path) => call("GET", path)),
    );
    Object.assign(world, { config, bench, phone, mail, isLost: false });
  } catch {
    world.isLost = true;
  }
  redraw();
}

async function change(method, path, body) {
  world.refusal = "";
  try {
    await call(method, path, body);
  } catch (error) {
    world.refusal = error.message;
  }
  await refresh();
  redraw({ force: true });
}

export const changePhone = (changes) => change("PATCH", phonePath, changes);
export const addCamera = () => change("PUT", "/cameras/new");
export const actOnCamera = (serial, action, value) =>
  change("PUT", `/cameras/${serial}/${action}`, { value });
