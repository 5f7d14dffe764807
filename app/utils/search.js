import { deburr } from "es-toolkit/string";

const fold = (text) => deburr(text.normalize("NFKD")).toLowerCase();

/** The cameras or sites that match every word searched for: part of a name or site, or a whole serial. */
export function searchIn(records, search) {
  const words = fold(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;

  return records.filter(({ name, siteName, serial = "" }) => {
    const text = fold([name, siteName].join(" "));
    return words.every((word) => text.includes(word) || word === fold(serial));
  });
}
