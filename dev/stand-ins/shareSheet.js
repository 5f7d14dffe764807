/** Notes the names of what was last shared in the phone's `shared` condition. */
export default function createShareSheet(phone, files) {
  async function nameOf(path) {
    const isReadable =
      path.startsWith("cache/") && (await files.size(path)) !== null;
    if (!isReadable) throw new Error(`Other apps cannot read ${path}`);
    return path.split("/").at(-1);
  }

  return {
    async open(paths) {
      phone.set({ shared: await Promise.all(paths.map(nameOf)) });
    },
  };
}
