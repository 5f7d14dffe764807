import { fieldOf, sendableKeys } from "@gloaming/modules/camera-link";
import { SETTINGS } from "@gloaming/modules/rules";
import { countOf } from "../../utils/format";

const trouble = (message) => ({
  tone: "danger",
  icon: "alert-circle-outline",
  message,
});
const success = (message) => ({
  tone: "accent",
  icon: "checkmark-circle-outline",
  message,
});
const pending = (message) => ({
  tone: "secondary",
  icon: "create-outline",
  message,
});

const NOTES = {
  held: () => null,
  edited: ({ held }) => pending(`Not applied yet. On the camera: ${held}`),
  applied: () => success("Applied"),
  rejected: ({ reason }) => trouble(`Not changed. ${reason}`),
  unsent: ({ held }) => trouble(`Not applied. On the camera: ${held}`),
  unconfirmed: ({ held }) =>
    trouble(`No answer from the camera. It had: ${held}`),
  conflict: ({ held }) =>
    trouble(`Someone else has changed this meanwhile. On the camera: ${held}`),
  changedElsewhere: () => ({
    tone: "accent",
    icon: "people-outline",
    message: "Changed by someone else",
  }),
};

/** The line under a field that says how it stands, if there is anything to say. */
export const noteFor = (setting, { state, heldValue, reason }) =>
  NOTES[state]({ held: setting.describe(heldValue), reason });

/** The line above Apply. It names fields in trouble, since they may be scrolled out of sight. */
export function summarise(draft) {
  const labelsOf = (state) =>
    SETTINGS.filter(({ key }) => fieldOf(draft, key).state === state).map(
      ({ label }) => label,
    );
  const inConflict = labelsOf("conflict").join(", ");
  const rejected = labelsOf("rejected").join(", ");
  const waiting = sendableKeys(draft).length;
  const applied = labelsOf("applied").length;

  if (draft.error) return trouble(draft.error.message);
  if (inConflict) return trouble(`Choose which value to keep: ${inConflict}`);
  if (waiting > 0) return pending(`${countOf(waiting, "change")} to apply`);
  if (rejected) return trouble(`The camera refused: ${rejected}`);
  return applied > 0 ? success(`${countOf(applied, "change")} applied`) : null;
}
