import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  besideCamera,
  expectNothingLeft,
  FAULT_KINDS,
  pairingUser,
} from "./scenes.js";

const RUNS = { numRuns: 1000, seed: Number(process.env.SEED ?? 2027) };
const ENDLESS_MS = 3_600_000;

const STEPS = [
  "advertise",
  "connect",
  "write",
  "info",
  "camera._checkCode",
  "camera._claim",
  "camera._setWifi",
  "state",
];

const fault = fc.record({
  on: fc.constantFrom(...STEPS),
  kind: fc.constantFrom(...FAULT_KINDS),
  times: fc.constantFrom(1, 2, Infinity),
  delayMs: fc.integer({ min: 100, max: 40_000 }),
});

const troubledAttempt = fc.record({
  faults: fc.array(fault, { minLength: 1, maxLength: 3 }),
  packetsBeforeFault: fc.nat(60),
  bluetoothDestroy: fc.constantFrom("works", "fails", "hangs"),
  // The user may lose patience and start again in the middle of any step.
  patienceMs: fc.oneof(fc.nat(12_000), fc.constant(ENDLESS_MS)),
});

/** Answers whatever the session asks, as soon as it asks. */
function answerPrompt({ pairing, session }, camera) {
  const { state, busy, cameras, hasWifi } = session();
  if (state === "scanning" && cameras.length > 0) {
    pairing.choose(cameras[0].serial);
  } else if (state === "authenticating" && !busy) {
    pairing.submitCode(camera.code);
  } else if (state === "provisioning" && !busy && !hasWifi) {
    pairing.submitWifi({ wifiMode: "hotspot" });
  }
}

async function struggle({ camera, phone, time }, user, attempt) {
  const { faults, packetsBeforeFault, bluetoothDestroy, patienceMs } = attempt;
  for (const { delayMs, ...each } of faults) {
    camera.addFault({
      ...each,
      delayMs: each.kind === "late" ? delayMs : 0,
      skip: each.on === "write" ? packetsBeforeFault : 0,
    });
  }

  let isFedUp = false;
  const patience = setTimeout(() => (isFedUp = true), patienceMs);
  user.pairing.start();
  const stopAnswering = user.pairing.store.subscribe(() =>
    queueMicrotask(() => answerPrompt(user, camera)),
  );
  await time.until(() => {
    const { state, hasWifi } = user.session();
    return state === "failed" || hasWifi || isFedUp;
  });
  stopAnswering();
  clearTimeout(patience);

  camera.clearFaults();
  phone.set({ bluetoothDestroy });
  return user.session().error?.code ?? "none";
}

test("after any run of faults, the next attempt on a healthy camera succeeds", async () => {
  const outcomes = new Set();
  const attempts = fc.array(troubledAttempt, { minLength: 1, maxLength: 4 });
  const mtus = fc.constantFrom(23, 185, 515);

  const recovers = fc.asyncProperty(attempts, mtus, async (troubles, mtu) => {
    const scene = await besideCamera({ tuning: { mtu } });
    const { camera, cloud } = scene;
    const user = pairingUser(scene);
    try {
      for (const trouble of troubles) {
        outcomes.add(await struggle(scene, user, trouble));
      }
      const { state, error } = await user.pair();

      assert.equal(state, "done", error?.message);
      assert.equal(cloud.store.getState().rows.camera.size, 1);
      assert.equal(camera.describe().claimNumber, 1);
      await expectNothingLeft(scene);
    } finally {
      await scene.close();
    }
  });
  await fc.assert(recovers, RUNS);

  const expected = ["cameraNotFound", "timeout", "linkLost", "garbled"];
  assert.deepEqual(
    expected.filter((code) => !outcomes.has(code)),
    [],
  );
});
