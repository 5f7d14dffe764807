import assert from "node:assert/strict";
import { test } from "node:test";
import {
  bodyOf,
  newCamera,
  overBluetooth,
  overWifi,
  ownedCamera,
} from "./client.js";

const claimBy = (phone, { code }, release) => ({
  code,
  release,
  claimKey: phone.repeat(16),
  membershipId: phone,
  deviceId: phone,
});

async function verdictOn(camera, pass) {
  const { call } = await overBluetooth(camera, pass);
  return (await call("/osc/state")).body.error?.code ?? "honoured";
}

test("five wrong codes lock it for 60 s, through a power cut", async (t) => {
  t.mock.timers.enable();
  const camera = newCamera(t, { code: "123456" });
  async function tryCode(code) {
    const { command } = await overBluetooth(camera);
    return command("_checkCode", { code });
  }

  for (const triesLeft of [4, 3, 2, 1]) {
    assert.equal((await tryCode("000000"))._triesLeft, triesLeft);
  }
  assert.equal((await tryCode("000000"))._retryAfterSeconds, 60);
  camera.setPower(false);
  camera.setPower(true);
  t.mock.timers.tick(59_000);
  assert.equal((await tryCode("123456"))._retryAfterSeconds, 1);
  t.mock.timers.tick(1000);
  assert.deepEqual(await tryCode("123456"), { claim: "none", claimNumber: 0 });
});

test("only the phone that began a claim can repeat it", async (t) => {
  const camera = newCamera(t);
  const { command } = await overBluetooth(camera);
  const first = await command("_claim", claimBy("a", camera), "request");

  assert.deepEqual(await command("_claim", claimBy("a", camera)), first);
  assert.equal(
    (await command("_claim", claimBy("b", camera), "request")).code,
    "_alreadyClaimed",
  );
});

test("a release frees one claim, and a pass is no release", async (t) => {
  const { camera, pass } = ownedCamera(t);
  const release = camera.signRelease();
  const { command } = await overBluetooth(camera);

  assert.equal(
    (await command("_claim", claimBy("b", camera, pass))).code,
    "_alreadyClaimed",
  );
  assert.equal(
    (await command("_claim", claimBy("b", camera, release))).claimNumber,
    2,
  );
  assert.equal(
    (await command("_claim", claimBy("c", camera, release))).code,
    "_alreadyClaimed",
  );
  assert.equal(await verdictOn(camera, pass), "_passInvalid");
});

test("the reset button clears the claim and WiFi, and keeps the card and claim number", async (t) => {
  const { camera, pass } = ownedCamera(t, { card: { files: 3 } });
  camera.pressReset();
  const { claimNumber, wifi, card } = camera.describe();
  assert.deepEqual([claimNumber, wifi.mode, card.fileCount], [1, "hotspot", 3]);
  assert.equal(await verdictOn(camera, pass), "_passInvalid");
});

test("a revocation ends earlier passes only, and an older list cannot undo it", async (t) => {
  const { camera, command } = ownedCamera(t);
  const asOperator = camera.passFor({ role: "operator", membershipId: "m" });
  const onLostPhone = camera.passFor({ role: "owner", deviceId: "d" });
  const revoked = [{ membership: "m" }, { device: "d" }];

  await command("_applyRevocations", { list: camera.signRevocations(revoked) });
  await command("_applyRevocations", { list: camera.signRevocations([]) });

  assert.equal(await verdictOn(camera, asOperator), "_passRevoked");
  assert.equal(await verdictOn(camera, onLostPhone), "_passRevoked");
  assert.equal(
    await verdictOn(
      camera,
      camera.passFor({ role: "viewer", membershipId: "m" }),
    ),
    "honoured",
  );
});

test("a removed member's stream and playback ticket end with their pass", async (t) => {
  const { camera, command } = ownedCamera(t, { card: { drawn: false } });
  const viewer = overWifi(
    camera,
    camera.passFor({ role: "viewer", membershipId: "m" }),
  );
  const player = overWifi(camera);
  const { fileUrl } = await command("takePicture");
  const { url } = await viewer.command("_getPlaybackUrl", { fileUrl });
  const watching = bodyOf(viewer.get("/stream"));
  assert.equal(
    (await bodyOf(player.get(url))).length,
    camera.card.files[0].size,
  );

  await command("_applyRevocations", {
    list: camera.signRevocations([{ membership: "m" }]),
  });

  assert.equal((await player.get(url)).status, 401);
  await watching;
});
