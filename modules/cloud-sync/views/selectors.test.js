import assert from "node:assert/strict";
import { test } from "node:test";
import { createSelectors } from "./selectors.js";

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
const camera = (name, fields) => ({ id: name, name, ownerId: "me", ...fields });

const stateOf = ({ cameras, sites = [], memberships = [], waiting = [] }) => ({
  rows: {
    camera: byId(cameras),
    site: byId(sites),
    membership: byId(memberships),
  },
  waiting,
});

test("cameras sort as people read their names", () => {
  const names = ["Ash", "Écluse", "elm", "Oak", "Oak 2", "oak 10", "Oak tree"];
  const state = stateOf({
    cameras: names.toReversed().map((name) => camera(name)),
  });

  const sorted = createSelectors("me").cameras(state);

  assert.deepEqual(
    sorted.map(({ name }) => name),
    names,
  );
});

test("a camera carries the user's role, its site's name and whether a change waits", () => {
  const select = createSelectors("me");
  const state = stateOf({
    cameras: [camera("Oak", { ownerId: "her", siteId: "wood" })],
    sites: [{ id: "wood", name: "Mill Wood", ownerId: "her" }],
    memberships: [
      { id: "1", cameraId: "Oak", userId: "her", role: "owner" },
      { id: "2", cameraId: "Oak", userId: "me", role: "operator" },
    ],
    waiting: [{ cameraId: "Oak" }],
  });

  const { role, siteName, waiting } = select.camera(state, "Oak");
  const [{ mine, cameraCount }] = select.sites(state);

  assert.deepEqual([role, siteName, waiting], ["operator", "Mill Wood", true]);
  assert.deepEqual([mine, cameraCount], [false, 1]);
});

test("a change to one camera redraws no other", () => {
  const select = createSelectors("me");
  const [ash, oak] = [camera("Ash"), camera("Oak")];

  const before = select.cameras(stateOf({ cameras: [ash, oak] }));
  const after = select.cameras(
    stateOf({ cameras: [ash, { ...oak, name: "Yew" }] }),
  );

  assert.equal(after[0], before[0]);
  assert.equal(after[1].name, "Yew");
});
