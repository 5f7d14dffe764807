import { applyEdit, createWorld } from "../../rules/index.js";

/** The confirmed rows with edits laid over them, by the rules that the server uses. */
export function createOverlay(confirmed, { userId, deviceId }) {
  const world = createWorld(confirmed);
  let shown = confirmed;

  function showChanges(kind, ids) {
    const byId = new Map(shown[kind]);
    for (const id of ids) {
      const row = world.get(kind, id);
      if (row && !row.deletedAt) byId.set(id, row);
      else byId.delete(id);
    }
    shown = { ...shown, [kind]: byId };
  }

  return {
    /** Answers with the verdict. A refused edit changes nothing. */
    apply: (entry) =>
      applyEdit(world, entry, { userId, deviceId, now: entry.madeAt }),

    /** A snapshot that later edits leave alone. */
    rows() {
      for (const [kind, ids] of Object.entries(world.touched)) {
        if (ids.size > 0) showChanges(kind, ids);
        ids.clear();
      }
      return shown;
    },
  };
}
