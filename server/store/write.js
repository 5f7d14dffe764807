import { feedEntriesOf } from "../sync/feedEntries.js";
import { completeScope } from "../sync/scope.js";
import { loadWorld } from "./loadWorld.js";
import { publish } from "./publish.js";
import { pluck } from "./rows.js";
import { saveWorld } from "./saveWorld.js";

const ATTEMPTS = 4;

// Rows that do not exist yet cannot be locked. The loser of a race for one
// starts again, sees it, and is judged by the rules like anyone else.
const LOST_A_RACE = {
  23505: "unique violation",
  23503: "foreign key violation",
  "40P01": "deadlock",
};

function attempt(sequelize, scope, change) {
  return sequelize.transaction(async (transaction) => {
    const db = { sequelize, transaction };
    const world = await loadWorld(db, completeScope(scope));
    const result = change(world);
    const entries = feedEntriesOf(world);
    await saveWorld(db, world);
    await publish(db, entries);
    return { result, audience: [...new Set(pluck(entries, "userId"))] };
  });
}

/** The one way that records change: lock, load, `change(world)`, save, publish, commit. */
export async function write(sequelize, scope, change) {
  for (let count = 1; ; count++) {
    try {
      return await attempt(sequelize, scope, change);
    } catch (error) {
      if (count === ATTEMPTS || !LOST_A_RACE[error.original?.code]) throw error;
    }
  }
}
