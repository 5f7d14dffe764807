/** Most trusted first. */
export const ROLES = ["owner", "operator", "viewer"];
export const SHARED_ROLES = ["operator", "viewer"];

const viewer = ["view"];
const operator = [
  ...viewer,
  "capture",
  "deleteFiles",
  "format",
  "changeSettings",
  "place",
];
const owner = [...operator, "changeWifi", "edit", "share", "remove"];
const ACTIONS = { owner, operator, viewer };

export const can = (role, action) =>
  ROLES.includes(role) && ACTIONS[role].includes(action);

export const isDemotion = (from, to) => ROLES.indexOf(to) > ROLES.indexOf(from);
