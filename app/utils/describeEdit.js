import { formatCoordinates } from "@gloaming/modules/rules";

const quoted = (name) => `“${name}”`;

function describeMove(camera, siteId, sites) {
  if (siteId === null) return `Take ${camera} off its site`;
  const site = sites.get(siteId);
  return `Move ${camera} to ${site ? quoted(site.name) : "another site"}`;
}

function describeCameraUpdate({ subject, fields }, sites) {
  const { name, siteId, ...wifi } = fields;
  const camera = quoted(subject);
  return [
    name !== undefined && `Rename ${camera} to ${quoted(name)}`,
    siteId !== undefined && describeMove(camera, siteId, sites),
    Object.keys(wifi).length > 0 && `Save the WiFi details of ${camera}`,
  ]
    .filter(Boolean)
    .join(". ");
}

const TITLES = {
  "camera.add": ({ fields }) => `Add the camera ${quoted(fields.name)}`,
  "camera.update": describeCameraUpdate,
  "camera.remove": ({ subject }) => `Remove the camera ${quoted(subject)}`,
  "site.add": ({ fields }) => `Create the site ${quoted(fields.name)}`,
  "site.update": ({ subject, fields }) =>
    `Rename the site ${quoted(subject)} to ${quoted(fields.name)}`,
  "site.remove": ({ subject }) => `Delete the site ${quoted(subject)}`,
  "placement.add": ({ subject }) => `Save a placement for ${quoted(subject)}`,
  "user.update": ({ fields }) =>
    fields.displayName
      ? `Change your name to ${quoted(fields.displayName)}`
      : "Clear your name",
};

/** A queued or refused edit in plain words. `sites` is the Map of site rows. */
export const describeEdit = (edit, sites) => TITLES[edit.type](edit, sites);

/** The position and notes of a placement edit, which exist nowhere else yet. */
export function describeEditDetail({ type, fields }) {
  if (type !== "placement.add") return null;
  return [formatCoordinates(fields), fields.notes].filter(Boolean).join("\n");
}
