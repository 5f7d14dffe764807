import { fold } from "./controls.js";
import { element, listOf } from "./dom.js";
import { world } from "./world.js";

function letter({ to, subject, text, receivedAt }) {
  const time = new Date(receivedAt).toLocaleTimeString([], {
    timeStyle: "short",
  });
  const envelope = element(
    "span",
    {},
    subject,
    element("span.note", {}, `${to} · ${time}`),
  );
  return fold(envelope, element("p.letter", {}, text));
}

const newestFirst = () =>
  world.mail.map((message) => JSON.stringify(message)).reverse();

export const mailPanel = () => [
  element("div.heading", {}, element("h2", {}, "Mail")),
  element(
    "div.card.mail",
    {},
    element(
      "p.note",
      { hidden: () => world.mail.length > 0 },
      "Sign-in codes and invitations arrive here.",
    ),
    listOf(element("div"), newestFirst, (json) => letter(JSON.parse(json))),
  ),
];
