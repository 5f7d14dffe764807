// A selection is a Set of file keys, never "everything except": a capture that
// arrives after Select all must not be deleted unseen.

export function select(selection, files) {
  const keys = new Set(selection);
  for (const file of files) keys.add(file.key);
  return keys;
}

/** true, false or "mixed", as a checkbox takes it. */
export function coverageOf(selection, files) {
  const isSelected = (file) => selection.has(file.key);
  if (selection.size === 0 || !files.some(isSelected)) return false;
  return files.every(isSelected) || "mixed";
}

/** Selects the files, or lets go of them if all are selected already. */
export function toggle(selection, files) {
  if (coverageOf(selection, files) !== true) return select(selection, files);
  const keys = new Set(selection);
  for (const file of files) keys.delete(file.key);
  return keys;
}

/** What an action applies to: nothing that is filtered out or has left the card. */
export function selectedAmong(selection, files) {
  if (selection.size === 0) return [];
  return files.filter((file) => selection.has(file.key));
}

export const sizeOf = (files) =>
  files.reduce((bytes, file) => bytes + file.sizeBytes, 0);
