import { useNavigation, usePreventRemove } from "@react-navigation/native";
import useConfirm from "./useConfirm";

/** Asks before a screen with unsaved work is left, by button or by gesture. */
export default function useLeaveGuard(hasUnsavedWork, wording) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const mayLeave = await confirm({
      title: "Discard your changes?",
      message: "What you changed here has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      destructive: true,
      ...wording,
    });
    if (mayLeave) navigation.dispatch(data.action);
  });
}
