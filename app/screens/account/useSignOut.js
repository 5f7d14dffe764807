import useAction from "../../hooks/useAction";
import useConfirm from "../../hooks/useConfirm";
import useServices from "../../hooks/useServices";
import { countOf } from "../../utils/format";

/** Signing out erases the account's records from the phone, so it asks if any are only here. */
export default function useSignOut() {
  const { accounts, cloud, link, mountPhotos } = useServices();
  const confirm = useConfirm();

  function describeUnsent() {
    const { waiting, refused } = cloud.store.getState();
    return [
      [waiting.length + refused.length, "change"],
      [mountPhotos.countUnsent(), "mount photo"],
    ]
      .filter(([count]) => count > 0)
      .map(([count, noun]) => countOf(count, noun))
      .join(" and ");
  }

  const mayLose = (unsent) =>
    confirm({
      title: "Sign out and lose unsent changes?",
      message: `You would lose ${unsent} that only this phone has. Stay signed in until it has synced to keep everything.`,
      confirmLabel: "Sign out",
      cancelLabel: "Stay signed in",
      destructive: true,
    });

  return useAction(async () => {
    const unsent = describeUnsent();
    if (unsent && !(await mayLose(unsent))) return;
    // The server cannot be told from a camera's hotspot.
    await link.disconnect();
    await accounts.signOut().finally(mountPhotos.erase);
  });
}
