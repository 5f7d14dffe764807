import assert from "node:assert/strict";
import { test } from "node:test";
import { connectedLink } from "../../../test/support/link.js";
import { judgeClock } from "../../rules/index.js";

process.env.TZ = "Asia/Kolkata";

test("setting the clock after a battery change gives it the phone's time and zone", async (t) => {
  const { link, camera, close } = await connectedLink({ sockets: false });
  t.after(close);
  camera.resetClock();
  assert.equal(judgeClock(await link.refreshStatus()).isOut, true);

  await link.camera().settings.setClock(new Date());
  const status = await link.refreshStatus();
  assert.equal(status.utcOffsetMinutes, 330);
  assert.equal(judgeClock(status).isOut, false);
});
