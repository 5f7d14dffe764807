import useAction from "./useAction";
import useConfirm from "./useConfirm";

/** A useAction that first asks a `question`, because its work cannot be taken back. */
export default function useConfirmedAction(question, work) {
  const confirm = useConfirm();
  const action = useAction(work);

  async function run() {
    if (await confirm({ destructive: true, ...question })) await action.run();
  }

  return { ...action, run };
}
