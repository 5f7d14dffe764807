import { describeStorageFailure } from "../local/failure.js";
import { groupRefusals } from "../views/refusals.js";
import { rowsWhere } from "../views/rowsWhere.js";
import { isReport, kindOf, toEntry } from "./entries.js";

const changedFields = (row, fields) =>
  Object.entries(fields).filter(
    ([field, value]) => value !== undefined && row?.[field] !== value,
  );

/** The changes that work offline. Each resolves once it is stored. */
export function createEditActions({
  ledger,
  keyring,
  store,
  session,
  newId,
  newEditId,
  now,
  onQueued,
}) {
  /** `makeFields(shownRows)` may answer null: there is nothing to change. */
  async function enqueue(type, recordId, makeFields) {
    function makeEntry({ shown, confirmed, inSlotOf }) {
      const edit = {
        id: newEditId(),
        type,
        recordId,
        fields: makeFields?.(shown),
      };
      if (edit.fields === null) return null;
      if (isReport(edit)) {
        edit.fields = { ...inSlotOf(edit)?.fields, ...edit.fields };
      }
      edit.baseVersion = confirmed[kindOf(edit)].get(recordId)?.version ?? 0;
      return toEntry(edit, shown, now());
    }
    await ledger.add(makeEntry).catch(describeStorageFailure);
    onQueued();
    return recordId;
  }

  /** Sending a field that was left alone would overwrite, or clash with, another phone's change. */
  const update = (kind, recordId, fields) =>
    enqueue(`${kind}.update`, recordId, (rows) => {
      const changed = changedFields(rows[kind].get(recordId), fields);
      return changed.length > 0 ? Object.fromEntries(changed) : null;
    });

  function ownCameraId(serial) {
    const { camera } = store.getState().rows;
    return rowsWhere(camera, "serial", serial).find(
      ({ ownerId }) => ownerId === session.userId,
    )?.id;
  }

  async function addCamera({ id, claimSecret, pass, ...fields }) {
    const { serial, claimNumber } = fields;
    const cameraId = ownCameraId(serial) ?? id ?? newId();
    if (claimSecret) {
      await keyring.saveSecret({ recordId: cameraId, fields }, claimSecret);
    }
    if (pass) {
      const held = await keyring.getPass(cameraId);
      const sameClaim = held?.claimNumber === claimNumber ? held : null;
      await keyring.savePasses([
        { ...sameClaim, id: cameraId, claimNumber, token: pass },
      ]);
    }
    await enqueue("camera.add", cameraId, () => fields);
    await keyring.removeClaim(serial);
    return cameraId;
  }

  const claimOf = (rows, cameraId) => ({
    claimNumber: rows.camera.get(cameraId)?.claimNumber,
  });

  const reportStatus = (cameraId, report) =>
    enqueue("camera.report", cameraId, (rows) => ({
      ...("revocationsDelivered" in report && claimOf(rows, cameraId)),
      ...report,
    }));

  const reportSettings = (cameraId, settings) =>
    enqueue("settings.report", cameraId, (rows) => {
      const snapshot = { ...claimOf(rows, cameraId), ...settings };
      const known = rows.settings.get(cameraId);
      const isOldNews =
        known?.claimNumber === snapshot.claimNumber &&
        known?.version >= snapshot.version;
      return isOldNews ? null : snapshot;
    });

  const addPlacement = ({ id = newId(), ...fields }) =>
    enqueue("placement.add", id, (rows) => {
      const history = rowsWhere(rows.placement, "cameraId", fields.cameraId);
      const open = history.find(({ removedAt }) => removedAt === null);
      return { placedAt: now(), follows: open?.id, ...fields };
    });

  const findRefusal = (editId) =>
    groupRefusals(store.getState().refused).find(
      ({ edit }) => edit.id === editId,
    );

  /** The new edit supersedes the refused one, which takes that off the list. */
  async function retryRefused(editId) {
    const edit = findRefusal(editId)?.edit;
    if (edit) await enqueue(edit.type, edit.recordId, () => edit.fields);
  }

  const discardRefused = (editId) =>
    ledger
      .changeQueue((queue) => queue.remove(findRefusal(editId)?.members ?? []))
      .catch(describeStorageFailure);

  return {
    addCamera: (camera) => addCamera(camera).catch(describeStorageFailure),
    updateCamera: (id, fields) => update("camera", id, fields),
    removeCamera: (id) => enqueue("camera.remove", id),
    reportStatus,
    reportSettings,
    addSite: (name) => enqueue("site.add", newId(), () => ({ name })),
    renameSite: (id, name) => update("site", id, { name }),
    removeSite: (id) => enqueue("site.remove", id),
    addPlacement,
    updateUser: (fields) => update("user", session.userId, fields),
    updateDevice: (fields) => update("device", session.deviceId, fields),
    retryRefused,
    discardRefused,
  };
}
