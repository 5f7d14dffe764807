import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import pg from "pg";
import { signUp } from "../support/accounts.js";
import {
  cameraUpdate,
  edit,
  newPlacement,
  statusReport,
} from "../support/edits.js";
import {
  addPlacedCamera,
  expectAccepted,
  ownerWithCamera,
} from "../support/scenes.js";
import { sql } from "../support/sql.js";

const WRITERS = 12;
const MOVES_EACH = 30;

const memberPath = ({ cameraId }, { userId }) =>
  `/cameras/${cameraId}/members/${userId}`;

async function join({ owner, cameraId }, person) {
  const offer = { email: person.email, role: "operator" };
  const reply = await owner.request(
    "POST",
    `/cameras/${cameraId}/invites`,
    offer,
  );
  return reply.body.id
    ? person.request("POST", `/invites/${reply.body.id}/accept`)
    : reply;
}

const MOVES = [
  join,
  join,
  (camera, person) =>
    camera.owner.request("DELETE", memberPath(camera, person)),
  (camera, person) => person.request("DELETE", memberPath(camera, person)),
  (camera, person) =>
    camera.owner.request("PATCH", memberPath(camera, person), {
      role: "viewer",
    }),
  ({ cameraId }, person) =>
    person.push(newPlacement(cameraId), statusReport(cameraId)),
  ({ owner, cameraId }, person, name) =>
    owner.push(cameraUpdate(cameraId, { name }), newPlacement(cameraId)),
  ({ owner, cameraId, siteId }) =>
    owner.push(cameraUpdate(cameraId, { siteId })),
  ({ owner, cameraId, commonSiteId }) =>
    owner.push(cameraUpdate(cameraId, { siteId: commonSiteId })),
  ({ owner, siteId }, person, name) =>
    owner.push(edit("site.update", siteId, { name }, 1)),
  (camera, person, displayName) =>
    person.push(edit("user.update", person.userId, { displayName }, 1)),
];

// What a user may see, written apart from the rules that the server uses.
const MINE = `(SELECT "cameraId" FROM memberships WHERE "userId" = $1)`;
const VISIBLE = {
  camera: `SELECT id, name, "siteId", "revocationCount" FROM cameras WHERE id IN ${MINE}`,
  pass: `SELECT id FROM cameras WHERE id IN ${MINE}`,
  settings: `SELECT id FROM settings WHERE id IN ${MINE}`,
  placement: `SELECT id FROM placements WHERE "cameraId" IN ${MINE}`,
  membership: `SELECT id, role, "displayName" FROM memberships WHERE "cameraId" IN ${MINE}`,
  site: `SELECT id, name FROM sites
    WHERE "ownerId" = $1 OR id IN (SELECT "siteId" FROM cameras WHERE id IN ${MINE})`,
  invite: `SELECT id, status FROM invites
    WHERE "cameraId" IN (SELECT id FROM cameras WHERE "ownerId" = $1)
      OR status = 'pending' AND email = (SELECT email FROM users WHERE id = $1)`,
};

async function expectTrueView(server, person) {
  const held = await person.pull();
  for (const [kind, query] of Object.entries(VISIBLE)) {
    const visible = await sql(server, query, [person.userId]);
    const expected = visible.map((row) => [
      row.id,
      { ...held[kind].get(row.id), ...row },
    ]);
    assert.deepEqual(held[kind], new Map(expected));
  }
  assert.deepEqual(held, await person.pullAfresh());
}

export default function races(server) {
  it("every feed ends up true while many writers share, move and edit at once", async () => {
    const people = await Promise.all(
      [1, 2, 3, 4, 5].map(() => signUp(server, { proven: true })),
    );
    const cameras = [];
    for (const owner of people.slice(0, 2)) {
      const pair = [await addPlacedCamera(owner), await addPlacedCamera(owner)];
      cameras.push(
        ...pair.map((camera) => ({ ...camera, commonSiteId: pair[0].siteId })),
      );
    }

    const turn = fc.tuple(
      fc.constantFrom(...MOVES),
      fc.constantFrom(...cameras),
      fc.constantFrom(...people),
      fc.uuid(),
    );
    async function play(_, seed) {
      for (const [move, camera, person, name] of fc.sample(turn, {
        seed,
        numRuns: MOVES_EACH,
        unbiased: true,
      })) {
        const { status = 200 } = await move(camera, person, name);
        assert.ok(status < 500);
        if (person === people[seed]) await person.pull();
      }
    }
    await Promise.all(Array.from({ length: WRITERS }, play));

    await Promise.all(people.map((person) => expectTrueView(server, person)));
  });

  it("one account's waiting writes leave the database to everyone else", async () => {
    const { owner, cameraId } = await ownerWithCamera(server);
    const slowWriter = new pg.Client(server.databaseUrl);
    await slowWriter.connect();
    await slowWriter.query("BEGIN");
    await slowWriter.query("SELECT FROM cameras WHERE id = $1 FOR UPDATE", [
      cameraId,
    ]);
    const waiting = Array.from({ length: WRITERS }, () =>
      expectAccepted(owner, statusReport(cameraId)),
    );
    await owner.pull();

    await ownerWithCamera(server).finally(() => slowWriter.end());
    await Promise.all(waiting);
  });
}
