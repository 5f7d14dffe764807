import { useMemo, useState } from "react";
import Button from "../../../components/Button";
import ChoiceList from "../../../components/ChoiceList";
import Notice from "../../../components/Notice";
import Sheet from "../../../components/Sheet";
import Spinner from "../../../components/Spinner";
import useAction from "../../../hooks/useAction";
import useAppActive from "../../../hooks/useAppActive";
import useServices from "../../../hooks/useServices";
import { describeAmount, describeWait } from "../../../utils/fileWords";
import { countOf, formatBytes } from "../../../utils/format";
import useSaveFiles from "../actions/useSaveFiles";
import useLoaded from "../useLoaded";

/** Everything not saved, and beside it just the new files, if that is a different choice. */
async function planChoices(downloads, cameraId, unsaved, newAfterId) {
  const all = await downloads.plan(cameraId, unsaved);
  const choices = [{ ...all, label: "Everything not saved yet" }];
  const fresh = all.files.filter((file) => file.id > newAfterId);
  if (fresh.length > 0 && fresh.length < all.files.length) {
    const plan = await downloads.plan(cameraId, fresh);
    choices.push({ ...plan, label: "Only new since your last look" });
  }
  return choices;
}

const toOption = ({ label, files, bytes, seconds }, position) => ({
  value: position,
  label,
  detail: `${describeAmount(files.length, bytes)} · ${describeWait(seconds)}`,
});

function Choices({ cameraId, choices, onClose }) {
  const [position, setPosition] = useState(0);
  const chosen = choices[position] ?? choices[0];
  const saveFiles = useSaveFiles(cameraId);
  const saving = useAction(async () => {
    await saveFiles(chosen.files);
    onClose();
  });

  if (chosen.files.length === 0) {
    return <Notice message="Everything is saved or already on its way." />;
  }
  const noRoom = `This phone has only ${formatBytes(chosen.freeBytes)} free. Make some room, or select fewer files.`;

  return (
    <>
      <ChoiceList
        label="What to save"
        options={choices.map(toOption)}
        value={choices.indexOf(chosen)}
        onChange={setPosition}
      />
      <Notice
        tone="danger"
        message={chosen.fits ? saving.error?.message : noRoom}
      />
      <Button
        label={`Save ${countOf(chosen.files.length, "file")}`}
        busy={saving.busy}
        disabled={!chosen.fits}
        onPress={saving.run}
      />
    </>
  );
}

/** Says how much there is to save and how long it will take, before anything starts. */
export default function SaveNewSheet({ cameraId, index, unsaved, onClose }) {
  const { downloads } = useServices().sdCard;
  const { newAfterId, complete } = index;
  // Space is freed in other apps, so the plan is recomputed on return to the foreground.
  const isAppActive = useAppActive();
  const planInput = useMemo(
    () => ({ unsaved, isAppActive }),
    [unsaved, isAppActive],
  );
  const { value: choices, error } = useLoaded(
    () => planChoices(downloads, cameraId, unsaved, newAfterId),
    planInput,
  );

  return (
    <Sheet visible title="Save to this phone" onClose={onClose}>
      {!complete && (
        <Notice message="The card has not been read to its end yet, so its oldest files are not counted." />
      )}
      <Notice tone="danger" message={error?.message} />
      {!choices && !error && <Spinner />}
      {choices && (
        <Choices cameraId={cameraId} choices={choices} onClose={onClose} />
      )}
    </Sheet>
  );
}
