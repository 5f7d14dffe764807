import { shallow } from "zustand/vanilla/shallow";
import { isConnected, linkFailure } from "../camera-link/index.js";

function describe(state) {
  if (!isConnected(state) || !state.status) return null;
  const { storageId, fileCount, newestFileId } = state.status;
  const { cameraId } = state;
  const hasWifi = state.wifi === "connected";
  return { cameraId, hasWifi, storageId, fileCount, newestFileId };
}

/** The camera link, seen as a card slot. `storageId` is null while it is empty. */
export function createSlot(link) {
  /** What the connected camera last said of its card, or null with no link. */
  const current = () => describe(link.store.getState());

  function of(cameraId) {
    const card = current();
    return card?.cameraId === cameraId ? card : null;
  }

  function requireCard(cameraId) {
    const card = of(cameraId);
    if (!card) throw linkFailure("notConnected");
    if (!card.storageId) throw linkFailure("noCard");
    return card;
  }

  function overWifi(cameraId) {
    if (!of(cameraId)?.hasWifi) throw linkFailure("wifiNeeded");
    return link.camera().files;
  }

  const watch = (listener) =>
    link.store.subscribe((state, previous) => {
      const [card, cardBefore] = [state, previous].map(describe);
      if (!shallow(card, cardBefore)) listener(card, cardBefore);
    });

  return { current, of, requireCard, overWifi, watch };
}
