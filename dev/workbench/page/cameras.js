import {
  button,
  choice,
  fold,
  numberField,
  option,
  toggle,
} from "./controls.js";
import { element, listOf } from "./dom.js";
import { actOnCamera, addCamera, changePhone, world } from "./world.js";

const inWords = (camelCase) =>
  camelCase.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

function wifiSummary({ mode, phase, ssid }) {
  if (mode === "hotspot") return `hotspot ${phase}`;
  return phase === "ready" ? `on ${ssid}` : `${ssid}: ${phase}`;
}

function summaryOf({ note, powered, card, wifi, recording, streams }) {
  const facts = [
    note,
    card ? `${card.fileCount.toLocaleString("en")} files` : "No card",
    powered ? wifiSummary(wifi) : "switched off",
    recording && "recording",
    streams > 0 && "streaming",
  ];
  return facts.filter(Boolean).join(" · ");
}

const printedLabel = ({ name, model, serial, code }) =>
  element(
    "div.label",
    {},
    element("h3", {}, name),
    element("p", {}, `${model} · ${serial}`),
    element(
      "p.code",
      { title: "Pairing code" },
      `${code.slice(0, 3)} ${code.slice(3)}`,
    ),
  );

function face(camera) {
  const picture = element("img", {
    alt: "",
    className: () => (camera().powered ? "" : "off"),
    src: () =>
      `/cameras/${camera().serial}/picture?files=${camera().card?.fileCount}`,
  });
  return element("div.face", {}, picture, printedLabel(camera()));
}

function mainButtons(camera, act) {
  const wifi = () => camera().wifi;
  const disabled = () => !camera().powered;
  return element(
    "div.buttons",
    {},
    button("An animal walks by", () => act("animal", "image"), {
      className: "accent",
      disabled,
    }),
    button("Film one", () => act("animal", "video"), { disabled }),
    button("Join by hand", () => changePhone({ joinByHand: wifi() }), {
      hidden: () =>
        wifi().mode !== "hotspot" ||
        wifi().phase !== "ready" ||
        world.phone.joinedSsid === wifi().ssid,
    }),
  );
}

function hardware(camera, act) {
  const cards = [
    option("", "Choose…"),
    listOf(
      element("optgroup", { label: "Taken out" }),
      () => world.bench.looseCards,
      option,
    ),
    element(
      "optgroup",
      { label: "New" },
      world.bench.newCards.map((name) => option(name, inWords(name))),
    ),
  ];
  const disabled = () => !camera().card;
  return fold(
    "Battery, card and reset",
    numberField(
      () => `Battery ${camera().batteryPct}%`,
      { type: "range", step: 1, value: () => camera().batteryPct },
      (percent) => act("battery", percent),
    ),
    choice(
      "Put in a card",
      cards,
      () => "",
      (name) => act("insert", name),
    ),
    element(
      "div.buttons",
      {},
      button("Take the card out", () => act("eject"), { disabled }),
      button("Fill the card", () => act("fillCard"), { disabled }),
      button("Clock to 1970", () => act("resetClock")),
      button("Press reset", () => act("reset"), { className: "danger" }),
    ),
  );
}

const faults = (camera, act) =>
  fold(
    [
      "Faults",
      element(
        "span.count",
        { hidden: () => camera().troubles.length === 0 },
        () => `${camera().troubles.length} on`,
      ),
    ],
    world.bench.troubles.map((name) =>
      toggle(
        name,
        () => camera().troubles.includes(name),
        (on) => act("trouble", { name, on }),
      ),
    ),
    element(
      "div.buttons",
      {},
      button("Drop both links once", () => act("dropLinks")),
    ),
  );

function cameraCard(serial) {
  let latest;
  function camera() {
    latest =
      world.bench.cameras.find((each) => each.serial === serial) ?? latest;
    return latest;
  }
  const act = (action, value) => actOnCamera(serial, action, value);

  return element(
    "article.card",
    { ariaLabel: camera().name },
    face(camera),
    toggle(
      "Power",
      () => camera().powered,
      (on) => act("power", on),
    ),
    element("p.note", {}, () => summaryOf(camera())),
    mainButtons(camera, act),
    hardware(camera, act),
    faults(camera, act),
  );
}

function cameraGrid({ claimed }) {
  const serials = () =>
    world.bench.cameras
      .filter((camera) => camera.claimed === claimed)
      .map(({ serial }) => serial);
  return listOf(element("div.grid"), serials, cameraCard);
}

export function camerasPanel() {
  const { ssid, password } = world.bench.localNetwork;
  return element(
    "div.cameras",
    {},
    element(
      "div.heading",
      {},
      element("h2", {}, "Waiting to be paired"),
      button("Unbox another", addCamera),
    ),
    cameraGrid({ claimed: false }),
    element(
      "p.note",
      {},
      "The local network is ",
      element("b", {}, ssid),
      ", password ",
      element("b", {}, password),
    ),
    element("div.heading", {}, element("h2", {}, "Paired")),
    cameraGrid({ claimed: true }),
  );
}
