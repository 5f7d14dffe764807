import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createCamera, LOCAL_NETWORK } from "../../dev/camera/index.js";
import { adopt } from "../support/link.js";
import {
  besideCamera,
  expectNothingLeft,
  FAULT_KINDS,
  HOTSPOT,
  networkDetails,
} from "./scenes.js";

const RUNS = { numRuns: 60, seed: Number(process.env.SEED ?? 2027) };
const TUNING = { mtu: 515, connectMs: 400, packetMs: 20, hotspotStartMs: 3000 };

const EVENTS = {
  connect: ({ link, cameraId }) => link.connect(cameraId),
  connectWifi: ({ link, cameraId }) =>
    link.connect(cameraId).then(link.needWifi),
  cancelWifi: ({ link }) => link.dropWifi(),
  disconnect: ({ link }) => link.disconnect(),
  takePhoto: ({ link }) => link.takePhoto(),
  toNetwork: ({ link }) => link.changeWifi(networkDetails(LOCAL_NETWORK)),
  toHotspot: ({ link }) => link.changeWifi(HOTSPOT),
  linksDrop: ({ camera }) => camera.dropLinks(),
  hotspotCloses: ({ camera }) => camera.closeHotspot(),
  powerFlips: ({ camera }) => camera.setPower(!camera.describe().powered),
  bluetoothFlips: ({ phone }) =>
    phone.set({ bluetoothOn: !phone.store.getState().bluetoothOn }),
  wifiFades: ({ camera, kind }) =>
    camera.addFault({
      on: "request",
      link: "wifi",
      kind,
      skip: 1,
      times: 12,
      delayMs: 9000,
    }),
  requestsFail: ({ camera, kind }) =>
    camera.addFault({ on: "request", kind, times: 4, delayMs: 9000 }),
};

const event = fc.record({
  name: fc.oneof(fc.constant("connectWifi"), {
    arbitrary: fc.constantFrom(...Object.keys(EVENTS)),
    weight: 3,
  }),
  which: fc.constantFrom(0, 0, 1),
  kind: fc.constantFrom(...FAULT_KINDS),
  pauseMs: fc.oneof(fc.nat(50), fc.nat(2000), fc.nat(20_000)),
});

async function liveThrough(scene, cameraIds, events) {
  const outcomes = [];
  for (const { name, which, kind, pauseMs } of events) {
    const target = { camera: scene.cameras[which], cameraId: cameraIds[which] };
    const outcome = EVENTS[name]({ ...scene, ...target, kind });
    outcomes.push(Promise.allSettled([outcome]));
    await scene.time.pass(pauseMs);
  }
  return (await scene.time.settle(Promise.all(outcomes))).flat();
}

async function calmDown({ cameras, phone, time }) {
  for (const camera of cameras) {
    camera.clearFaults();
    camera.setPower(true);
  }
  phone.set({ bluetoothOn: true });
  await time.pass(45_000);
}

test("whatever befalls two cameras, every call ends and Connect works again", async () => {
  const events = fc.array(event, { minLength: 3, maxLength: 12 });

  const recovers = fc.asyncProperty(events, async (happenings) => {
    const scene = await besideCamera({ tuning: TUNING });
    const { link, time, cloud, cameras, phone, air } = scene;
    try {
      cameras.push(createCamera({ seed: 2, tuning: TUNING }));
      const ids = await Promise.all(cameras.map((each) => adopt(cloud, each)));

      for (const { reason } of await liveThrough(scene, ids, happenings)) {
        assert.ok(!reason || reason.name === "Failure", reason);
      }
      await calmDown(scene);
      const { isFinding, bluetooth, wifi } = link.store.getState();
      assert.match(`${bluetooth} ${wifi}`, /^(off|connected) (off|connected)$/);
      assert.equal(isFinding, false);
      assert.equal(air.usage().connections, bluetooth === "off" ? 0 : 1);

      await time.settle(link.connect(ids[0]).then(link.needWifi));
      await time.settle(link.takePhoto());
      await time.settle(link.disconnect());
      assert.ok(!phone.store.getState().boundToWifi);
      await cloud.stop();
      await expectNothingLeft(scene);
    } finally {
      await scene.close();
    }
  });
  await fc.assert(recovers, RUNS);
});
