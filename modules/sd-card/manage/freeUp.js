/** Free up space: deletes only files of which this phone has a checked copy. */
export function createFreeUp(deleteFiles, view, { saved }) {
  let preselected = new Set();

  async function planFreeUp() {
    const { files } = view.store.getState();
    await saved.check(files);
    const trustedAs = (trust) =>
      files.filter((file) => saved.trustIn(file) === trust);

    const certain = trustedAs("certain");
    preselected = new Set(certain.map(({ key }) => key));
    return { certain, older: trustedAs("older") };
  }

  // An older save counts only with a tick, which nobody was asked to give a preselected file.
  function hasCopy(file) {
    const trust = saved.trustIn(file);
    return (
      trust === "certain" || (trust === "older" && !preselected.has(file.key))
    );
  }

  async function findUncopied(files) {
    await saved.check(files);
    return files.filter((file) => !hasCopy(file));
  }

  return {
    planFreeUp,
    freeUp: (files, options) =>
      deleteFiles(files, { ...options, findUncopied }),
  };
}
