// A cursor is a position in a user's feed, with the head that the feed had when
// the cursor was issued.
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.([\w-]+)$/;

const START = { position: 0, seq: 0 };

export const writeCursor = (position, { floor, seq, nonce }) =>
  [position, floor, seq, nonce].join(".");

/** Text that is no cursor reads as one that was never issued, so a phone can't be stuck on it. */
export function readCursor(text) {
  if (!text) return START;
  const [, position = 0, floor = 0, seq = 0, nonce = ""] =
    CURSOR.exec(text) ?? [];
  return {
    position: Number(position),
    floor: Number(floor),
    seq: Number(seq),
    nonce,
  };
}

/** Why the feed cannot be followed on from a cursor, or null if it can. */
export function reasonToReset(cursor, { head, issuedNonce }) {
  if (cursor === START) return null;
  // A first pull pages through rows below the floor, and has missed nothing unless the floor rose.
  const mayHaveMissedTombstones =
    head.floor > Math.max(cursor.position, cursor.floor);
  if (mayHaveMissedTombstones) return "expired";
  return issuedNonce === cursor.nonce ? null : "restored";
}
