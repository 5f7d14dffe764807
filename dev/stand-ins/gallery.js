// Like Photos on iOS, it goes by the extension and has no use for AVI.
const ACCEPTED_NAME = /\.(jpe?g|png|heic|mp4|mov)$/i;

/** Has the workbench write each saved file under dev/.data/gallery/. */
export const workbenchAlbum = (phone, files) => async (name, path) => {
  const response = await fetch(`${phone.workbenchUrl}/gallery/${name}`, {
    method: "POST",
    body: new Blob([await files.readBytes(path)]),
  });
  if (!response.ok) throw new Error("The workbench did not take the file.");
};

/** A photo library that hands what it accepts to `addToAlbum(name, path)`. */
export default function createGallery(phone, files, addToAlbum) {
  const isAllowed = () =>
    phone.store.getState().permissions.photos === "granted";

  return {
    requestAccess: async () => isAllowed(),

    async save(path) {
      if (!isAllowed()) throw new Error("Missing photo library permission");
      if (!ACCEPTED_NAME.test(path) || !(await files.size(path))) {
        throw new Error("PHPhotosErrorDomain error 3302");
      }
      await addToAlbum(path.split("/").at(-1), path);
    },
  };
}
