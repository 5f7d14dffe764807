import { randomBytes, randomInt } from "node:crypto";
import { createRandom } from "../random.js";
import { readBytes } from "./content.js";
import { inventHistory } from "./history.js";
import { idRuns, indexAbove } from "./ids.js";
import { newFile, typeOf } from "./newFile.js";

const SMALLEST_CARD_BYTES = 8e9;
const ROOM_FOR_A_FILE_BYTES = 4e6;
const FULLEST_NEW_CARD = 0.8;

const newStorageId = () => randomBytes(8).toString("hex");
const sizeOf = (files) => files.reduce((sum, { size }) => sum + size, 0);

function cardSizeFor(usedBytes) {
  let bytes = SMALLEST_CARD_BYTES;
  while (usedBytes > bytes * FULLEST_NEW_CARD) bytes *= 2;
  return bytes;
}

/**
 * An SD card. Its files are descriptions whose bytes are made when they are
 * read, so a card of any size costs no disk.
 */
export class Card {
  #spec;
  #random;
  #firstFileCount;
  #lastId = 0;
  #usedBytes = 0;
  storageId = newStorageId();
  /** Photos and videos, by rising id. */
  files = [];

  constructor(spec = {}) {
    this.#spec = {
      files: [],
      drawn: true,
      photoBytes: 800_000,
      habitat: "woodland",
      seed: randomInt(2 ** 31),
      endMs: Date.now(),
      ...spec,
    };
    const { files, seed, totalBytes, usedShare } = this.#spec;
    this.#random = createRandom(seed);
    const specs = Array.isArray(files)
      ? files
      : inventHistory(this.#spec, this.#random);
    specs.forEach((file) => this.add(file));
    this.#firstFileCount = this.files.length;
    this.totalBytes = totalBytes ?? cardSizeFor(this.#usedBytes);
    if (usedShare) this.fill(usedShare);
  }

  static restore({ spec, storageId, lastId, usedBytes, keptIds, addedFiles }) {
    const card = new Card(spec);
    const kept = keptIds.flatMap(([first, last]) =>
      card.between(first - 1, last + 1),
    );
    card.files = [...kept, ...addedFiles];
    card.storageId = storageId;
    card.#lastId = lastId;
    card.#usedBytes = usedBytes;
    card.#random = createRandom(spec.seed + lastId);
    return card;
  }

  /** What `restore` needs: the first files as their spec, and what has changed since. */
  snapshot() {
    return {
      spec: this.#spec,
      storageId: this.storageId,
      lastId: this.#lastId,
      usedBytes: this.#usedBytes,
      keptIds: idRuns(this.between(0, this.#firstFileCount + 1)),
      addedFiles: this.between(this.#firstFileCount),
    };
  }

  usedBytes() {
    return Math.min(this.#usedBytes, this.totalBytes);
  }

  isFull() {
    return this.totalBytes - this.#usedBytes < ROOM_FOR_A_FILE_BYTES;
  }

  /** The files whose ids lie strictly between these two. */
  between(afterId = 0, beforeId = Infinity) {
    const { files } = this;
    return files.slice(
      indexAbove(files, afterId),
      indexAbove(files, beforeId - 1),
    );
  }

  find(id) {
    return this.between(id - 1, id + 1)[0];
  }

  /** A file that is not media takes up room, and gets no id. */
  add(spec = {}) {
    if (!typeOf(spec)) {
      this.#usedBytes += spec.size ?? 0;
      return null;
    }
    const { drawn, habitat, photoBytes } = this.#spec;
    this.#lastId += 1;
    const file = newFile(spec, {
      id: this.#lastId,
      random: this.#random,
      drawn,
      habitat,
      photoBytes,
    });
    this.files.push(file);
    this.#usedBytes += file.size;
    return file;
  }

  remove(ids) {
    const doomed = new Set(ids);
    this.#usedBytes -= sizeOf(this.files.filter(({ id }) => doomed.has(id)));
    this.files = this.files.filter(({ id }) => !doomed.has(id));
  }

  /** Formats it, or empties it on a computer: both counters go too. */
  wipe() {
    this.#spec = { ...this.#spec, files: [], totalBytes: this.totalBytes };
    this.#firstFileCount = 0;
    this.#lastId = 0;
    this.#usedBytes = 0;
    this.storageId = newStorageId();
    this.files = [];
  }

  fill(share = 1) {
    this.#usedBytes = Math.max(
      this.#usedBytes,
      Math.round(this.totalBytes * share),
    );
  }

  bytesOf(file) {
    return readBytes(file, 0, file.size);
  }
}

export const createCard = (spec) => new Card(spec);
