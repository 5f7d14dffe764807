export { createAccounts } from "./accounts.js";
export { createCloud } from "./cloud.js";
export { kindOf } from "./edits/entries.js";
export { createMountPhotos } from "./mount-photos/mountPhotos.js";
export { rowsWhere } from "./views/rowsWhere.js";
export { groupRefusals } from "./views/refusals.js";
