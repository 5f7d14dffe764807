import { parseArgs } from "node:util";
import { checkCardFolder } from "../preflight.js";
import { LOCAL_NETWORK, readFolderCard, startFarm } from "./index.js";
import { PROFILES } from "./profiles.js";

async function readOptions() {
  const { values } = parseArgs({
    options: {
      profile: { type: "string", default: "quick" },
      files: { type: "string", default: "200" },
      card: { type: "string" },
      claimed: { type: "boolean" },
    },
  });
  const { profile, files, card: cardDirectory, claimed } = values;

  if (!Object.hasOwn(PROFILES, profile)) {
    throw new Error(`--profile takes ${Object.keys(PROFILES).join(" or ")}.`);
  }
  if (!/^\d+$/.test(files)) {
    throw new Error("--files takes a count in digits only, such as 2500.");
  }
  if (cardDirectory) checkCardFolder(cardDirectory);

  const card = cardDirectory
    ? await readFolderCard(cardDirectory)
    : { files: Number(files) };
  return { profile, card, claimed };
}

const { profile, card, claimed } = await readOptions().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const farm = await startFarm();
const camera = await farm.add({ profile, card });

console.log(
  `${camera.name}, serial ${camera.serial}, pairing code ${camera.code}`,
);
console.log(`Bluetooth  ${farm.airUrl}`);
if (claimed) {
  const { pass } = camera.claim();
  camera.joinNetwork();
  console.log(`HTTP       ${camera.origin}, on ${LOCAL_NETWORK.ssid}`);
  console.log(`Pass       ${pass}`);
} else {
  console.log(
    `HTTP       ${camera.origin}, once its WiFi is up (--claimed skips pairing)`,
  );
}
