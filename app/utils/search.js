import { deburr } from "es-toolkit/string";

// iOS keyboards insert typographic quotes, and Android keyboards ASCII ones.
const QUOTE_CHARACTERS = /['"‘’“”]/g;

const normalizeText = (text) =>
  deburr(text.normalize("NFKD")).toLowerCase().replace(QUOTE_CHARACTERS, "");

/** The cameras or sites that match every word searched for: part of a name or site, or a whole serial. */
export function searchIn(records, search) {
  const words = normalizeText(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;

  return records.filter(({ name, siteName, serial = "" }) => {
    const text = normalizeText([name, siteName].join(" "));
    return words.every(
      (word) => text.includes(word) || word === normalizeText(serial),
    );
  });
}
