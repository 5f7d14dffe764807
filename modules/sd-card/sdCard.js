import { memoize } from "es-toolkit/function";
import { mapValues, pick } from "es-toolkit/object";
import { linkFailure } from "../camera-link/index.js";
import { can } from "../rules/index.js";
import { createDownloads } from "./downloads/downloads.js";
import { plainly } from "./failures.js";
import { createBrowser } from "./listing/browser.js";
import { createIndexes } from "./listing/indexes.js";
import { createSummaries } from "./listing/summaries.js";
import { createView } from "./listing/view.js";
import { createManager } from "./manage/manager.js";
import { createCaches } from "./pictures/caches.js";
import { createOriginals } from "./pictures/originals.js";
import { createPictures } from "./pictures/pictures.js";
import { createSaved } from "./saved/saved.js";
import { createSlot } from "./slot.js";
import { closable } from "./storage/closable.js";

/** Each part is handed those made before it. */
function assemble({ platform, link, cloud }) {
  const cameraOf = (id) => cloud.select.camera(cloud.store.getState(), id);
  const parts = {
    ...pick(platform, ["crypto", "gallery", "shareSheet"]),
    files: closable(platform.files),
    folders: {
      documents: `documents/${cloud.userId}/sd-card`,
      cache: `cache/${cloud.userId}/sd-card`,
    },
    link,
    slot: createSlot(link),
    requireRight(id, action) {
      if (!can(cameraOf(id)?.role, action)) throw linkFailure("roleTooLow");
    },
    cameraNameOf: (id) => cameraOf(id)?.name ?? "Camera",
  };
  parts.indexes = createIndexes(parts);
  parts.summaries = createSummaries(parts);
  parts.caches = createCaches(parts);
  parts.saved = createSaved(parts);
  parts.pictures = createPictures(parts, parts.caches.pictures);
  parts.downloads = createDownloads(parts);
  return parts;
}

function createCard(cameraId, parts) {
  const view = createView(parts);
  const browser = createBrowser(cameraId, view, parts);
  const manager = createManager(
    cameraId,
    { ...view, refresh: browser.refresh },
    parts,
  );
  return { ...browser, ...mapValues(manager, plainly) };
}

/** One account's view of its cameras' cards, and the copies that it has made of their files. */
export function createSdCard(services) {
  const { platform, cloud } = services;
  const parts = assemble(services);
  const { slot, indexes, summaries, caches, saved, pictures, downloads } =
    parts;
  let subscriptions = [];

  /** Never rejects: whatever could not be read is tried again the next time. */
  const update = () =>
    Promise.allSettled([summaries.update(), saved.load(), downloads.update()]);

  function onSlotChange(card, cardBefore) {
    if (card?.cameraId !== cardBefore?.cameraId) saved.forgetConnection();
    update();
  }

  // Saved files and their marks stay: they are the user's, and the card may turn up elsewhere.
  const forgetCamera = (cameraId) =>
    Promise.all([
      downloads.removeBatch(cameraId),
      summaries.forgetCamera(cameraId),
      caches.forgetCamera(cameraId),
    ]);

  async function moveToGallery(copies, options) {
    const outcome = await saved.moveToGallery(copies, options);
    await downloads.setAppStorageJobsState(outcome.moved, "gallery");
    return outcome;
  }

  async function removeCopies(copies) {
    await saved.remove(copies);
    await downloads.setAppStorageJobsState(copies, "cancelled");
  }

  async function start() {
    subscriptions = [
      slot.watch(onSlotChange),
      cloud.onCameraGone(forgetCamera),
    ];
    downloads.start();
    await Promise.allSettled([update(), caches.trim()]);
  }

  async function stop() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await Promise.allSettled([
      downloads.stop(),
      summaries.flush(),
      indexes.flush(),
      caches.flush(),
    ]);
  }

  async function erase() {
    await stop();
    await parts.files.close();
    for (const folder of Object.values(parts.folders)) {
      await platform.files.removeFolder(folder);
    }
  }

  return {
    start,
    stop,
    erase,
    card: memoize((cameraId) => createCard(cameraId, parts)),
    summaries: pick(summaries, ["store"]),
    ...mapValues(createOriginals(parts, caches.originals), plainly),
    pictures: {
      store: caches.store,
      peek: pictures.peek,
      load: plainly(pictures.load),
      clear: plainly(caches.clear),
    },
    saved: {
      ...pick(saved, ["store", "placeOf", "uriOf"]),
      moveToGallery: plainly(moveToGallery),
      remove: plainly(removeCopies),
    },
    downloads: {
      ...pick(downloads, ["store", "stateOf", "progressOf", "pause", "resume"]),
      ...pick(downloads, ["cancel", "retryFailed", "dismiss"]),
      plan: plainly(downloads.plan),
      add: plainly(downloads.add),
    },
  };
}
