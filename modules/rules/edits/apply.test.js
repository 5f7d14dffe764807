import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import {
  cameraUpdate,
  edit,
  newCamera,
  newPlacement,
  newSite,
  settingsReport,
  statusReport,
} from "../../../test/support/edits.js";
import { LIMITS } from "../limits.js";
import { createWorld } from "../world.js";
import { applyEdit } from "./apply.js";
import { parseEdit } from "./parse.js";

const actorNamed = (name) => ({
  userId: name,
  deviceId: `${name}'s phone`,
  now: new Date().toISOString(),
});
const OWNER = actorNamed("owner");
const STRANGER = actorNamed("stranger");

function layOver(rows, edits) {
  const world = createWorld(rows);
  for (const input of edits) applyEdit(world, parseEdit(input).edit, OWNER);
  return world.rows;
}

test("an overlay leaves its input alone, and untouched rows keep their identity", () => {
  const [pond, gate] = [newCamera({ name: "Pond" }), newCamera()];
  const confirmed = layOver({}, [pond, gate]);
  const shown = layOver(confirmed, [
    cameraUpdate(pond.recordId, { name: "Lake" }),
  ]);

  assert.equal(shown.camera.get(pond.recordId).name, "Lake");
  assert.equal(confirmed.camera.get(pond.recordId).name, "Pond");
  assert.equal(
    shown.camera.get(gate.recordId),
    confirmed.camera.get(gate.recordId),
  );
  assert.equal(shown.membership, confirmed.membership);
});

test("placements make the same history in any order", () => {
  const camera = newCamera();
  const placements = [1, 2, 2, 3, 4].map((day) =>
    newPlacement(camera.recordId, { placedAt: `2020-01-0${day}T12:00:00Z` }),
  );
  const history = layOver({}, [camera, ...placements]).placement;
  assert.equal(history.get(placements.at(-1).recordId).removedAt, null);

  const anyOrder = fc.shuffledSubarray(placements, {
    minLength: placements.length,
  });
  fc.assert(
    fc.property(anyOrder, (order) => {
      assert.deepEqual(layOver({}, [camera, ...order]).placement, history);
    }),
    { seed: 1 },
  );
});

test("a refused edit changes nothing", () => {
  const site = newSite();
  const camera = newCamera({ siteId: site.recordId });
  const twin = newCamera({ serial: camera.fields.serial, claimNumber: 2 });
  const onCameras = [camera, twin].flatMap(({ recordId: id }) => [
    cameraUpdate(id, { name: "Pond", siteId: site.recordId }),
    statusReport(id),
    settingsReport(id),
    newPlacement(id),
    edit("camera.remove", id),
  ]);
  const edits = [
    site,
    camera,
    twin,
    edit("site.remove", site.recordId),
    ...onCameras,
  ];
  const turn = fc.tuple(
    fc.constantFrom(...edits),
    fc.constantFrom(OWNER, STRANGER),
  );

  fc.assert(
    fc.property(fc.array(turn, { minLength: 20 }), (turns) => {
      let rows = {};
      for (const [input, actor] of turns) {
        const world = createWorld(rows);
        const { outcome } = applyEdit(world, parseEdit(input).edit, actor);
        if (outcome === "rejected") assert.deepEqual(world.touched, {});
        rows = world.rows;
      }
    }),
    { seed: 1 },
  );
});

test("a fully shared camera takes nobody new, but an invitation can be sent again", () => {
  const camera = newCamera();
  const world = createWorld(layOver({}, [camera]));
  function invite(guest) {
    const fields = {
      cameraId: camera.recordId,
      email: `${guest}@example.test`,
      role: "viewer",
    };
    const { outcome, code } = applyEdit(
      world,
      edit("invite.add", randomUUID(), fields),
      OWNER,
    );
    return code ?? outcome;
  }
  for (let guest = 1; guest < LIMITS.peoplePerCamera; guest++) {
    assert.equal(invite(guest), "accepted");
  }
  assert.deepEqual([invite("late"), invite(1)], ["limit", "accepted"]);
});
