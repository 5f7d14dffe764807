const ACCENTS = /[\u0300-\u036f]/g;

const fold = (text) =>
  text.normalize("NFKD").replace(ACCENTS, "").toLowerCase();

/** The cameras or sites that match every word searched for: part of a name or site, or a whole serial. */
export function searchIn(records, search) {
  const words = fold(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;

  return records.filter(({ name, siteName, serial = "" }) => {
    const text = fold([name, siteName].join(" "));
    return words.every((word) => text.includes(word) || word === fold(serial));
  });
}
