import { deburr } from "es-toolkit/string";
import { shallow } from "zustand/vanilla/shallow";
import { rowsWhere } from "./rowsWhere.js";

const NUMBER_WIDTH = 10;

/** Puts "Oak 2" before "oak 10". On Android, Intl.Collator calls into Java for each comparison. */
const sortKeyOf = ({ name, id }) =>
  `${deburr(name.normalize("NFD"))
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"))}\0${id}`;

/** Runs `compute` again only when one of its inputs is another object. */
function remember(inputsOf, compute) {
  let last = null;
  return (state) => {
    const inputs = inputsOf(state);
    if (!shallow(inputs, last?.inputs))
      last = { inputs, value: compute(state) };
    return last.value;
  };
}

/** Adds fields to rows, and answers with the same object while nothing in it changes. */
function createDecorator() {
  const cache = new WeakMap();
  const sortKeys = new WeakMap();

  function sortKey(view) {
    if (!sortKeys.has(view)) sortKeys.set(view, sortKeyOf(view));
    return sortKeys.get(view);
  }

  return {
    decorate(row, extras) {
      if (!shallow(extras, cache.get(row)?.extras)) {
        cache.set(row, { extras, view: { ...row, ...extras } });
      }
      return cache.get(row).view;
    },
    byName: (a, b) => (sortKey(a) < sortKey(b) ? -1 : 1),
  };
}

/** Cameras and sites as screens show them. Each selector takes the cloud's state. */
export function createSelectors(userId) {
  const { decorate, byName } = createDecorator();

  function roleOn(camera, memberships) {
    if (camera.ownerId === userId) return "owner";
    const own = rowsWhere(memberships, "cameraId", camera.id).find(
      (membership) => membership.userId === userId,
    );
    return own?.role ?? "viewer";
  }

  const describeCamera = ({ rows, waiting }, camera) =>
    decorate(camera, {
      role: roleOn(camera, rows.membership),
      siteName: rows.site.get(camera.siteId)?.name ?? null,
      waiting: rowsWhere(waiting, "cameraId", camera.id).length > 0,
    });

  const describeSite = ({ rows }, site) =>
    decorate(site, {
      mine: site.ownerId === userId,
      cameraCount: rowsWhere(rows.camera, "siteId", site.id).length,
    });

  const listOf = (kind, describe) => (state) =>
    [...state.rows[kind].values()]
      .map((row) => describe(state, row))
      .sort(byName);

  return {
    camera(state, id) {
      const camera = state.rows.camera.get(id);
      return camera && describeCamera(state, camera);
    },
    cameras: remember(
      ({ rows, waiting }) => [rows.camera, rows.site, rows.membership, waiting],
      listOf("camera", describeCamera),
    ),
    sites: remember(
      ({ rows }) => [rows.site, rows.camera],
      listOf("site", describeSite),
    ),
  };
}
