import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { subDays } from "date-fns/subDays";
import { invite, share } from "../../test/support/accounts.js";
import { edit, newPlacement, newSite } from "../../test/support/edits.js";
import { readFolderCard } from "../camera/index.js";
import { ensureAccount, PASSWORD } from "./accounts.js";
import { pushEdits, register } from "./cameras.js";
import {
  DISPLAY_NAMES,
  LOGINS,
  PAIRED_CAMERAS,
  UNPAIRED_CAMERAS,
} from "./plan.js";

const SEED_DEVICE = { name: "Old phone" };

async function recordsOf(account, kind) {
  const rows = await account.pull();
  return [...rows[kind].values()];
}

/** The seed keeps one device: signing it out would leave every camera a revocation to deliver. */
async function introduce(account, displayName) {
  const { userId, deviceId } = account;
  const rows = await account.pull();
  const user = rows.user.get(userId);
  if (rows.device.get(deviceId).name !== SEED_DEVICE.name) {
    await pushEdits(account, edit("device.update", deviceId, SEED_DEVICE));
  }
  if (!user.displayName) {
    await pushEdits(
      account,
      edit("user.update", userId, { displayName }, user.version),
    );
  }
}

async function ensureSite(owner, name) {
  const sites = await recordsOf(owner, "site");
  const site = sites.find((row) => row.name === name);
  if (site) return site.id;
  const adding = newSite({ name });
  await pushEdits(owner, adding);
  return adding.recordId;
}

async function setUp(accounts, camera, plan) {
  const { owner } = accounts;
  const { name, wifiMode, placements, members = [], invited = [] } = plan;
  const siteId = await ensureSite(owner, plan.site);
  camera.changeSettings(plan.settings);
  const id = await register(
    owner,
    camera,
    { name, siteId, wifiMode },
    Date.now() - plan.seenAgoMs,
  );

  for (const { daysAgo, ...place } of placements) {
    const placedAt = subDays(Date.now(), daysAgo).toISOString();
    await pushEdits(owner, newPlacement(id, { ...place, placedAt }));
  }
  for (const role of members) await share(owner, id, accounts[role], role);
  for (const role of invited) await invite(owner, id, accounts[role], role);
}

/**
 * The database and the cameras' files can each be lost, or changed by another
 * clone; then the camera is claimed again. What the user did to it stays.
 */
async function ensureCamera(
  stack,
  accounts,
  plan,
  { records, isKnownDatabase },
) {
  const camera = await stack.farm.add({ ...plan.camera, note: plan.name });
  const record = records.find(({ serial }) => serial === camera.serial);
  const isOutbid = record?.claimNumber > camera.describe().claimNumber;
  if (isKnownDatabase && !isOutbid) return;
  if (record) await register(accounts.owner, camera, record);
  else await setUp(accounts, camera, plan);
}

async function chooseFirstCard(farm, cardDir) {
  const { serial, card: drawnCard } = PAIRED_CAMERAS[0].camera;
  const camera = farm.get(serial);
  const inserted = camera.card?.snapshot().spec;
  if (cardDir) {
    const spec = await readFolderCard(cardDir);
    const isSame =
      JSON.stringify(spec.files) === JSON.stringify(inserted?.files);
    if (!isSame) camera.insertCard(spec);
  } else if (inserted?.folder) {
    camera.insertCard(drawnCard);
  }
}

/** Fills a dev stack with logins and cameras. Running it again adds nothing. */
export async function seed(stack, { cardDir } = {}) {
  const notePath = join(stack.dataDir, "seed.json");
  const lastRun = existsSync(notePath)
    ? JSON.parse(await readFile(notePath))
    : {};

  const accounts = {};
  for (const [role, email] of Object.entries(LOGINS)) {
    accounts[role] = await ensureAccount(stack, { email, ...lastRun[role] });
    await introduce(accounts[role], DISPLAY_NAMES[role]);
  }
  const isKnownDatabase = lastRun.owner?.userId === accounts.owner.userId;
  const records = await recordsOf(accounts.owner, "camera");
  // These come first, so that a newcomer's scan lists them on top.
  for (const options of UNPAIRED_CAMERAS) {
    const camera = await stack.farm.add(options);
    if (!isKnownDatabase) camera.pressReset();
  }
  for (const plan of PAIRED_CAMERAS) {
    await ensureCamera(stack, accounts, plan, { records, isKnownDatabase });
  }
  await chooseFirstCard(stack.farm, cardDir);
  stack.inbox.messages.length = 0;

  const keptKeys = [...Object.keys(LOGINS), "userId", "deviceId"];
  await writeFile(notePath, JSON.stringify(accounts, keptKeys));
  return {
    logins: Object.values(LOGINS).map((email) => ({
      email,
      password: PASSWORD,
    })),
  };
}
