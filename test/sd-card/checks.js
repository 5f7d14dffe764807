import assert from "node:assert/strict";

export const idsOf = (files) => files.map(({ id }) => id);

/** Each file on the simulated `card` has exactly one copy on the phone, byte for byte. */
export async function assertSavedOnce(
  field,
  card = field.camera.card,
  files = card.files,
) {
  for (const file of files) {
    const copies = field.copiesOf({ storageId: card.storageId, id: file.id });
    assert.equal(copies.length, 1, `copies of file ${file.id}`);
    assert.ok(
      copies[0].bytes.equals(await card.bytesOf(file)),
      `bytes of file ${file.id}`,
    );
  }
}

export function assertAddsUp({ total, saved, failed, cancelled, remaining }) {
  assert.equal(saved + failed.length + cancelled + remaining, total);
}

export const pathsWith = (field, text) =>
  [...field.disk.keys()].filter((path) => path.includes(text));

export const keptPathOf = (field, { storageId, id }) =>
  pathsWith(field, `_${storageId}-${id}-`)[0];
