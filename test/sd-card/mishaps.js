// What can befall a download, for the property test to put in any order.
import { sleep } from "@gloaming/modules/transport";

const FAULTS = [
  "cut",
  "damage",
  "stall",
  "silence",
  "disconnect",
  "loseReply",
  "error",
  "garbage",
];

const pickOne = (list, number) => list[number % list.length];
const pickSome = (list, number) =>
  list.filter((item, place) => (number >> place) % 2);

/** A user's action may be refused, but only in plain words. */
const attempt = (action) =>
  action.catch((error) => {
    const hidesBug =
      error.code === "phoneStorage" && error.cause instanceof TypeError;
    if (error.name !== "Failure" || hidesBug) throw error;
  });

/** Each takes the field, with its two `cards`, and a number to choose by. */
export const MISHAPS = {
  fault: ({ camera }, number) =>
    camera.addFault({
      on: "file",
      kind: pickOne(FAULTS, number),
      times: 1 + (number % 7),
    }),
  damage: ({ camera }, number) =>
    camera.addFault({ on: "file", kind: "damage", skip: number % 3 }),
  loseDeleteReply: ({ camera }) =>
    camera.addFault({ on: "camera.delete", kind: "loseReply" }),
  dropLinks: ({ camera }) => camera.dropLinks(),
  closeHotspot: ({ camera }) => camera.closeHotspot(),

  async kill(field, number) {
    field.dieAfter(number % 16);
    await sleep(500);
    await field.killAndLaunch();
  },
  storageError: (field, number) => field.failOnceAfter(number % 16),
  fillPhone: ({ phone }, number) =>
    phone.set({ freeBytes: pickOne([0, 1e9, 1e9], number) }),
  changePermission: ({ phone }, number) =>
    phone.set({
      permissions: { photos: pickOne(["granted", "denied"], number) },
    }),

  swapCard: ({ camera, cards }, number) =>
    camera.insertCard(pickOne([...cards, null], number)),
  emptyOnComputer: ({ cards }, number) => pickOne(cards, number).wipe(),
  deleteElsewhere({ cards }, number) {
    const card = pickOne(cards, number);
    card.files = card.files.filter(
      (file) => file !== pickOne(card.files, number),
    );
  },
  capture: ({ cards }, number) =>
    pickOne(cards, number).add({ size: number * 100 }),

  pause: ({ downloads, cameraId }) => downloads.pause(cameraId),
  resume: ({ downloads, cameraId }) => downloads.retryFailed(cameraId),
  cancel: ({ downloads, cameraId }) => downloads.cancel(cameraId),
  saveNew: (field) => attempt(field.queueAll()),

  purgeCache: ({ files }) => files.removeFolder("cache"),
  async openInFull(field, number) {
    const file = pickOne((await field.look()).files, number);
    if (file) await attempt(field.sdCard.original(field.cameraId, file));
  },

  async moveToGallery({ sdCard: { saved }, warnedOf }, number) {
    const copies = pickSome(saved.store.getState().kept, number);
    const outcome = await attempt(saved.moveToGallery(copies));
    for (const { file, code } of outcome?.failed ?? []) {
      if (code === "mayBeInGallery") warnedOf.add(file.savedName);
    }
  },
  deleteKept: ({ sdCard: { saved } }, number) =>
    attempt(saved.remove(pickSome(saved.store.getState().kept, number))),

  // It asks for every file, so the module alone stands between the user and a loss.
  async freeUp(field) {
    const { files } = await field.look();
    await attempt(field.card.freeUp(files));
  },
};
