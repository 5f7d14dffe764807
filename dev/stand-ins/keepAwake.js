/** Shows on the workbench whether anything keeps the screen on. */
export default function createKeepAwake(phone) {
  const tags = new Set();
  const report = () => phone.set({ awake: tags.size > 0 });

  return {
    async activate(tag) {
      tags.add(tag);
      report();
    },
    async deactivate(tag) {
      tags.delete(tag);
      report();
    },
  };
}
