import { camerasPanel } from "./cameras.js";
import { element } from "./dom.js";
import { mailPanel } from "./mail.js";
import { phonePanel } from "./phone.js";
import { refresh, world } from "./world.js";

const REFRESH_MS = 1000;
const APP_THEME_URL = "/theme.js";

const problem = () =>
  world.isLost
    ? "Nothing answers. Is npm run dev still running?"
    : world.refusal;

const [{ colors }] = await Promise.all([import(APP_THEME_URL), refresh()]);
for (const [name, colour] of Object.entries(colors)) {
  document.documentElement.style.setProperty(`--${name}`, colour);
}

document.body.append(
  element(
    "header",
    {},
    element("h1", {}, "Workbench"),
    element("p.note", {}, "The simulated world around the app"),
  ),
  element(
    "main",
    {},
    camerasPanel(),
    element("div.side", {}, mailPanel(), phonePanel()),
    element("p.problem", { role: "alert", hidden: () => !problem() }, problem),
  ),
);
setInterval(refresh, REFRESH_MS);
