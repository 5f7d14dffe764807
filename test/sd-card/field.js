// A phone and its simulated cameras, with the app's own link and SD card module between them.
import { hash } from "node:crypto";
import { test } from "node:test";
import { createSdCard } from "@gloaming/modules/sd-card";
import { mapValues } from "es-toolkit/object";
import { createAir, createCamera } from "../../dev/camera/index.js";
import createMemoryDisk from "../../dev/stand-ins/disks/memoryDisk.js";
import createFiles from "../../dev/stand-ins/files.js";
import createGallery from "../../dev/stand-ins/gallery.js";
import createShareSheet from "../../dev/stand-ins/shareSheet.js";
import { adopt, phoneInTheField } from "../support/link.js";
import { until } from "../support/phones.js";
import { startVirtualTime } from "../support/virtualTime.js";

// Virtual time would run on while a digest was away on another thread.
const sha256 = async (bytes) => hash("sha256", bytes, "buffer");

/** A killed app reaches nothing any more, whatever its code goes on to try. */
const whileAlive = (life, service) =>
  mapValues(service, (call) => async (...args) => {
    life.callsLeft -= 1;
    if (life.callsLeft < 0) throw new Error("The app has been killed.");
    life.callsToError -= 1;
    if (life.callsToError === -1) throw new Error("Input/output error");
    return call(...args);
  });

async function openField(options) {
  const cameras = [createCamera(options)];
  const handset = await phoneInTheField({ air: createAir(cameras) });
  const { phone, cloud, link } = handset;
  const disk = new Map();
  const files = createFiles(phone, createMemoryDisk(disk));
  const album = [];
  const gallery = createGallery(phone, files, async (name, path) => {
    album.push({ name, bytes: await files.readBytes(path) });
    await field.onGallerySave?.();
  });
  let life;

  const field = {
    ...handset,
    camera: cameras[0],
    cameraId: await adopt(cloud, cameras[0], options.role),
    disk,
    files,
    album,

    get card() {
      return field.sdCard.card(field.cameraId);
    },
    get downloads() {
      return field.sdCard.downloads;
    },

    /** A second camera of the same owner, with `card` in it. */
    async addCamera(card) {
      const camera = createCamera({ card });
      cameras.push(camera);
      return { camera, cameraId: await adopt(cloud, camera) };
    },

    async launch(userId = cloud.userId) {
      life = { callsLeft: Infinity, callsToError: Infinity };
      const platform = {
        ...handset.platform,
        crypto: { sha256 },
        files: whileAlive(life, files),
        gallery: whileAlive(life, gallery),
        shareSheet: createShareSheet(phone, files),
      };
      function onCameraGone(listener) {
        field.loseCamera = listener;
        return () => {};
      }
      field.sdCard = createSdCard({
        platform,
        link,
        cloud: { ...cloud, userId, onCameraGone },
      });
      await field.sdCard.start();
    },

    /** The app dies after that many more calls to the file system or the gallery. */
    dieAfter(calls) {
      life.callsLeft = Math.min(life.callsLeft, calls);
    },

    failOnceAfter(calls) {
      life.callsToError = calls;
    },

    async killAndLaunch() {
      field.dieAfter(0);
      await field.sdCard.stop();
      await field.launch();
    },

    async connect(cameraId = field.cameraId) {
      await link.connect(cameraId);
      await link.needWifi();
      await link.refreshStatus();
    },

    /** Opens a camera's files, lists them all and closes them again. */
    async look(cameraId = field.cameraId) {
      const card = field.sdCard.card(cameraId);
      const close = card.open();
      const state = await until(
        card.store,
        (now) => now.loaded && !now.listing,
      );
      card.markSeen();
      close();
      return state;
    },

    /** Opens the first camera's files, and leaves them open. */
    async openFiles() {
      field.card.open();
      await field.card.refresh();
      return field.card.store.getState().files;
    },

    allowPhotos: (photos) => phone.set({ permissions: { photos } }),

    async untilBatch(predicate, cameraId = field.cameraId) {
      const find = ({ batches }) =>
        batches.find(
          (batch) => batch.cameraId === cameraId && predicate(batch),
        );
      return find(await until(field.downloads.store, find));
    },

    untilPhase: (wanted, cameraId) =>
      field.untilBatch(({ phase }) => phase === wanted, cameraId),

    async queueAll(cameraId = field.cameraId) {
      const { files: listed } = await field.look(cameraId);
      await field.downloads.add(cameraId, listed);
      return listed;
    },

    async save(chosen, how) {
      await field.downloads.add(field.cameraId, chosen, how);
      return field.untilPhase("finished");
    },

    async saveAll(cameraId) {
      const listed = await field.queueAll(cameraId);
      return {
        files: listed,
        batch: await field.untilPhase("finished", cameraId),
      };
    },

    async keepAllInApp() {
      field.allowPhotos("denied");
      const { batch } = await field.saveAll();
      const holdsAll = ({ kept }) => kept.length === batch.total;
      return (await until(field.sdCard.saved.store, holdsAll)).kept;
    },

    /** Every copy that the gallery and app storage hold, as `{name, bytes}`. */
    copies() {
      const kept = [...disk]
        .filter(([path]) => path.includes("/kept/"))
        .map(([path, bytes]) => ({ name: path.split("/").at(-1), bytes }));
      return [...album, ...kept];
    },

    copiesOf: ({ storageId, id }) =>
      field
        .copies()
        .filter(({ name }) => name.includes(`_${storageId}-${id}-`)),

    async close() {
      await field.sdCard.stop();
      await handset.close();
      cameras.forEach((camera) => camera.close());
    },
  };

  field.releaseLink = link.hold();
  await field.launch();
  await field.connect();
  return field;
}

export async function withField(options, work) {
  const field = await openField(options);
  try {
    return await work(field);
  } finally {
    await field.close();
  }
}

export async function inVirtualTime(work) {
  const time = startVirtualTime();
  try {
    return await time.settle(work());
  } finally {
    time.stop();
  }
}

/** A card of noise: nothing is drawn, so it works in virtual time. */
export const plain = (card) => ({
  drawn: false,
  videoShare: 0,
  fileBytes: 20_000,
  ...card,
});

/** A test in virtual time, connected to a camera with the given options. */
export const fieldTest = (title, options, work) =>
  test(title, () => inVirtualTime(() => withField(options, work)));
