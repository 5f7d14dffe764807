const ACCENTS = /[\u0300-\u036f]/g;

const fold = (text) =>
  text.normalize("NFKD").replace(ACCENTS, "").toLowerCase();

/** The cameras on a site that match every word searched for: part of a name or site, or a whole serial. */
export function filterCameras(cameras, { siteId, search }) {
  const onSite = siteId
    ? cameras.filter((camera) => camera.siteId === siteId)
    : cameras;
  const words = fold(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return onSite;

  return onSite.filter(({ name, siteName, serial }) => {
    const text = fold([name, siteName].join(" "));
    return words.every((word) => text.includes(word) || word === fold(serial));
  });
}
