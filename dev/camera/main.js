import { parseArgs } from "node:util";
import { LOCAL_NETWORK, readFolderCard, startFarm } from "./index.js";

const { values } = parseArgs({
  options: {
    profile: { type: "string", default: "quick" },
    files: { type: "string", default: "200" },
    card: { type: "string" },
    claimed: { type: "boolean" },
  },
});

const farm = await startFarm();
const camera = await farm.add({
  profile: values.profile,
  card: values.card
    ? await readFolderCard(values.card)
    : { files: Number(values.files) },
});

console.log(
  `${camera.name}, serial ${camera.serial}, pairing code ${camera.code}`,
);
console.log(`Bluetooth  ${farm.airUrl}`);
if (values.claimed) {
  const { pass } = camera.claim();
  camera.joinNetwork();
  console.log(`HTTP       ${camera.origin}, on ${LOCAL_NETWORK.ssid}`);
  console.log(`Pass       ${pass}`);
} else {
  console.log(
    `HTTP       ${camera.origin}, once its WiFi is up (--claimed skips pairing)`,
  );
}
