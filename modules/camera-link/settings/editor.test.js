import assert from "node:assert/strict";
import { test } from "node:test";
import { connectedLink } from "../../../test/support/link.js";
import { until } from "../../../test/support/phones.js";
import { fieldOf } from "./draft.js";
import { createSettingsEditor } from "./editor.js";

const WRITE = "camera.setOptions";

async function openEditor(t, options) {
  const scene = await connectedLink({ sockets: false, ...options });
  const editor = createSettingsEditor(scene);
  t.after(editor.open());
  t.after(scene.close);
  await editor.refresh();

  function editAll(changes) {
    for (const key in changes) editor.edit(key, changes[key]);
  }
  function apply(changes) {
    editAll(changes);
    return editor.apply();
  }
  const field = (key) => fieldOf(editor.store.getState(), key);
  const shown = (key) => [field(key).state, field(key).value];
  const onCamera = () => scene.camera.describe().settings;
  return { ...scene, editor, editAll, apply, field, shown, onCamera };
}

for (const [name, wifi] of [
  ["WiFi", true],
  ["Bluetooth", false],
]) {
  test(`over ${name}, only what changed is sent, and the snapshot follows`, async (t) => {
    const form = await openEditor(t, { wifi });
    const schedule = [{ days: [0, 6], start: "22:00", end: "06:00" }];
    await form.apply({ resolution: "1080p", pirDelaySeconds: 0, schedule });

    assert.equal(form.camera.count(WRITE), 2);
    assert.deepEqual(form.shown("resolution"), ["held", "1080p"]);
    assert.deepEqual(form.shown("pirDelaySeconds"), ["applied", 0]);
    assert.deepEqual(form.onCamera().schedule, schedule);

    const { rows } = form.cloud.store.getState();
    const { version, pirDelaySeconds } = rows.settings.get(form.cameraId);
    assert.deepEqual([version, pirDelaySeconds], [3, 0]);
  });
}

test("a refused field keeps its old value and gives the reason, and the rest apply", async (t) => {
  const form = await openEditor(t);
  await form.apply({ resolution: "4k", videoSeconds: 90, nightMode: "on" });

  assert.deepEqual(form.shown("resolution"), ["applied", "4k"]);
  assert.deepEqual(form.shown("videoSeconds"), ["rejected", 20]);
  assert.deepEqual(form.shown("nightMode"), ["applied", "on"]);
  assert.match(form.field("videoSeconds").reason, /4K/);
});

test("a pair of values that is allowed together is never refused for its order", async (t) => {
  const form = await openEditor(t);
  await form.apply({ videoSeconds: 120 });
  await form.apply({ resolution: "4k", videoSeconds: 30 });

  assert.deepEqual(form.shown("resolution"), ["applied", "4k"]);
  assert.deepEqual(form.shown("videoSeconds"), ["applied", 30]);
});

test("someone else's change is overwritten only by choice", async (t) => {
  const form = await openEditor(t);
  form.editAll({ videoSeconds: 10, nightMode: "on" });
  form.camera.changeSettings({ videoSeconds: 45, sensitivity: "low" });
  await form.apply();

  assert.deepEqual(form.shown("videoSeconds"), ["conflict", 10]);
  assert.deepEqual(form.shown("sensitivity"), ["changedElsewhere", "low"]);
  assert.deepEqual(form.shown("nightMode"), ["applied", "on"]);
  await form.apply();
  assert.equal(form.onCamera().videoSeconds, 45);

  await form.apply({ videoSeconds: 10 });
  assert.equal(form.onCamera().videoSeconds, 10);
});

test("an open form follows the camera", async (t) => {
  const form = await openEditor(t);
  form.camera.changeSettings({ photoMp: 8 });
  await form.link.refreshStatus();
  await until(form.editor.store, ({ held }) => held.version === 2);
  assert.deepEqual(form.shown("photoMp"), ["changedElsewhere", 8]);
});

test("a lost reply is not mistaken for someone else's change", async (t) => {
  const form = await openEditor(t);
  form.camera.addFault({ on: WRITE, kind: "loseReply" });
  await form.apply({ photoMp: 24 });

  assert.deepEqual(form.shown("photoMp"), ["applied", 24]);
  assert.equal(form.camera.describe().settingsVersion, 2);
});

test("when the link fails halfway, each field says what is known and no edit is lost", async (t) => {
  const form = await openEditor(t);
  const fault = { on: WRITE, kind: "disconnect", skip: 1, times: Infinity };
  const mend = form.camera.addFault(fault);
  await form.apply({ photoMp: 8, nightMode: "off", sensitivity: "high" });

  assert.equal(form.field("photoMp").state, "applied");
  assert.equal(form.field("nightMode").state, "unconfirmed");
  assert.equal(form.field("sensitivity").state, "unsent");
  assert.deepEqual(form.editor.store.getState().held.values, form.onCamera());

  mend();
  await form.link.connect(form.cameraId);
  await form.link.refreshStatus();
  await until(form.editor.store, ({ error }) => error === null);
  assert.equal(form.field("nightMode").state, "unsent");

  await form.apply();
  assert.deepEqual(form.shown("nightMode"), ["applied", "off"]);
  assert.equal(form.onCamera().sensitivity, "high");
});

test("without a link the form shows the snapshot and sends nothing", async (t) => {
  const form = await openEditor(t);
  await form.apply({ videoSeconds: 45 });
  await form.link.disconnect();

  const later = createSettingsEditor(form);
  assert.equal(later.store.getState().held.values.videoSeconds, 45);
  later.edit("videoSeconds", 5);
  await later.apply();
  assert.equal(later.store.getState().error.code, "notConnected");
  assert.equal(fieldOf(later.store.getState(), "videoSeconds").value, 5);
});

test("the camera refuses a viewer's pass", async (t) => {
  const form = await openEditor(t, { role: "viewer" });
  await form.apply({ nightMode: "on" });

  assert.equal(form.editor.store.getState().error.code, "roleTooLow");
  assert.equal(form.onCamera().nightMode, "auto");
});

test("only the values that a model has are offered", async (t) => {
  const form = await openEditor(t, { camera: { model: "Wren HD" } });
  const { offered } = form.editor.store.getState();
  assert.deepEqual(offered.resolution, ["720p", "1080p"]);
});
