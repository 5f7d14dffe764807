import assert from "node:assert/strict";
import { test } from "node:test";
import { COMMANDS } from "../../dev/camera/firmware/commands/index.js";
import { newCamera, overBluetooth, overWifi, ownedCamera } from "./client.js";

const OWNER = ["owner"];
const OPERATORS = [...OWNER, "operator"];
const MEMBERS = [...OPERATORS, "viewer"];
const ANYONE = [...MEMBERS, "removed member", "stranger", "nobody"];

const BLUETOOTH = ["bluetooth"];
const WIFI = ["wifi"];
const BOTH = [...BLUETOOTH, ...WIFI];

const claimAfterRelease = ({ camera }) => ({
  code: camera.code,
  claimKey: "a-key-of-sixteen-or-more",
  membershipId: "membership",
  deviceId: "device",
  release: camera.signRelease(),
});

/** Command, who may send it, on which links, and its parameters. */
const TABLE = [
  ["_checkCode", ANYONE, BLUETOOTH, ({ camera }) => ({ code: camera.code })],
  ["_claim", ANYONE, BLUETOOTH, claimAfterRelease],
  ["_unclaim", OWNER, BOTH],
  ["_applyRevocations", MEMBERS, BOTH, ({ list }) => ({ list })],
  ["_setWifi", OWNER, BLUETOOTH, () => ({ mode: "hotspot" })],
  ["_wakeWifi", MEMBERS, BLUETOOTH],
  ["_getWifi", MEMBERS, BLUETOOTH],
  ["_keepAlive", MEMBERS, BOTH],
  ["_sleepWifi", MEMBERS, BOTH],
  ["takePicture", OPERATORS, BOTH],
  ["startCapture", OPERATORS, BOTH],
  ["stopCapture", OPERATORS, BOTH],
  ["getOptions", MEMBERS, BOTH, () => ({ optionNames: ["_photoMp"] })],
  ["setOptions", OPERATORS, BOTH, () => ({ options: { _photoMp: 8 } })],
  ["listFiles", MEMBERS, WIFI, () => ({ fileType: "all", entryCount: 1 })],
  ["_listFileIds", MEMBERS, WIFI],
  ["_getPlaybackUrl", MEMBERS, WIFI, ({ fileUrl }) => ({ fileUrl })],
  ["delete", OPERATORS, WIFI, ({ fileUrl }) => ({ fileUrls: [fileUrl] })],
  ["_format", OPERATORS, BOTH, ({ _storageID }) => ({ _storageID })],
];

const REFUSAL_FOR = {
  operator: "_roleTooLow",
  viewer: "_roleTooLow",
  "removed member": "_passRevoked",
  stranger: "_passInvalid",
  nobody: "_passRequired",
};

async function sharedCamera(t) {
  const { camera, pass, command } = ownedCamera(t, { card: { drawn: false } });
  const passes = {
    owner: pass,
    operator: camera.passFor({ role: "operator" }),
    viewer: camera.passFor({ role: "viewer" }),
    "removed member": camera.passFor({
      role: "operator",
      membershipId: "gone",
    }),
    stranger: newCamera(t, { serial: camera.serial }).claim().pass,
  };
  const list = camera.signRevocations([{ membership: "gone" }]);
  await command("_applyRevocations", { list });
  return { camera, command, passes, list, ...(await command("takePicture")) };
}

async function readyFor(name, t) {
  const scene = await sharedCamera(t);
  if (name === "stopCapture") await scene.command("startCapture");
  return scene;
}

const clientOn = { bluetooth: overBluetooth, wifi: overWifi };

for (const [name, allowed, links, parametersFor] of TABLE) {
  test(`${name} is for ${allowed.join(", ")} over ${links.join(" and ")}`, async (t) => {
    let scene = null;
    for (const [link, who] of BOTH.flatMap((link) =>
      ANYONE.map((who) => [link, who]),
    )) {
      scene ??= await readyFor(name, t);
      const before = scene.camera.describe();

      const client = await clientOn[link](scene.camera, scene.passes[who]);
      const { code } = await client.command(name, parametersFor?.(scene));

      const refusal = allowed.includes(who) ? undefined : REFUSAL_FOR[who];
      assert.equal(
        code,
        links.includes(link) ? refusal : "_wrongLink",
        `${who} over ${link}`,
      );
      if (code) assert.deepEqual(scene.camera.describe(), before);
      else scene = null;
    }
  });
}

test("the table holds every command", () => {
  assert.deepEqual(
    TABLE.map(([name]) => `camera.${name}`),
    [...COMMANDS.keys()],
  );
});

test("info is for anyone and state for members, on both links", async (t) => {
  const { camera, passes } = await sharedCamera(t);
  for (const link of BOTH) {
    for (const who of ANYONE) {
      const { call } = await clientOn[link](camera, passes[who]);
      assert.equal((await call("/osc/info")).status, 200);
      assert.equal(
        (await call("/osc/state")).status,
        MEMBERS.includes(who) ? 200 : 401,
      );
    }
  }
});

test("files and the stream are for members, over WiFi", async (t) => {
  const { camera, passes, fileUrl } = await sharedCamera(t);
  const { pathname } = new URL(fileUrl);
  for (const path of [pathname, `${pathname}?type=thumb`, "/stream"]) {
    for (const who of ANYONE) {
      const { status } = await overWifi(camera, passes[who]).get(path);
      assert.equal(
        status,
        MEMBERS.includes(who) ? 200 : 401,
        `${who} at ${path}`,
      );
      const { call } = await overBluetooth(camera, passes[who]);
      assert.equal((await call(path)).body.error.code, "_wrongLink");
      camera.dropLinks();
    }
  }
});
