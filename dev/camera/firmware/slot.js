import { Refusal } from "./refusal.js";

const FILE_PATH = /\/files\/([^/]+)\/([^/]+)\/(\d+)(?:[/?]|$)/;

function isAsDescribed(file, fileUrl) {
  const query = new URLSearchParams(fileUrl.split("?")[1]);
  const facts = { size: file.size, time: Math.floor(file.takenAtMs / 1000) };
  return Object.entries(facts).every(
    ([name, value]) => !query.has(name) || Number(query.get(name)) === value,
  );
}

/** The card slot, and the URLs of the files in it. */
export function createSlot(card, label) {
  const slot = {
    card,
    requireCard,
    requireRoom,
    find,
    requireFile,
    storageUri,
  };

  function requireCard(storageId) {
    if (!slot.card) throw new Refusal("_noCard", "There is no card.");
    if (storageId !== undefined && storageId !== slot.card.storageId) {
      throw new Refusal("_wrongCard", "A different card is in the camera.");
    }
    return slot.card;
  }

  function requireRoom() {
    if (requireCard().isFull()) {
      throw new Refusal("_cardFull", "The card is full.");
    }
    return slot.card;
  }

  function find(fileUrl) {
    const [, serial, storageId, id] = FILE_PATH.exec(fileUrl) ?? [];
    if (serial !== label.serial) return undefined;
    const file = requireCard(storageId).find(Number(id));
    return file && isAsDescribed(file, fileUrl) ? file : undefined;
  }

  function requireFile(fileUrl) {
    const file = find(fileUrl);
    if (!file)
      throw new Refusal("_fileNotFound", "No such file is on the card.");
    return file;
  }

  function storageUri() {
    if (!slot.card) return null;
    return `${label.origin}/files/${label.serial}/${slot.card.storageId}/`;
  }

  return slot;
}
