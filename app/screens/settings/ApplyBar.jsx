import { sendableKeys } from "@gloaming/modules/camera-link";
import Button from "../../components/Button";
import useAction from "../../hooks/useAction";
import useConfirm from "../../hooks/useConfirm";
import Note from "./Note";
import { summarise } from "./wording";

export default function ApplyBar({ draft, link, onApply }) {
  const confirm = useConfirm();

  async function offerToConnect() {
    const agrees = await confirm({
      title: "Connect to apply?",
      message:
        "Settings are changed on the camera itself, so you need to be near it.",
      confirmLabel: "Connect and apply",
    });
    return agrees && link.connect();
  }

  const apply = useAction(async () => {
    if (link.connected || (await offerToConnect())) await onApply();
  });

  const summary = summarise({ ...draft, error: link.error ?? draft.error });
  return (
    <>
      {summary && <Note centred {...summary} />}
      <Button
        label="Apply"
        busy={apply.busy}
        disabled={sendableKeys(draft).length === 0}
        onPress={apply.run}
      />
    </>
  );
}
