import { sizeOf } from "@gloaming/modules/sd-card";
import { useMemo, useState } from "react";
import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Notice from "../../../components/Notice";
import Row from "../../../components/Row";
import Screen from "../../../components/Screen";
import Section from "../../../components/Section";
import WifiNeeded from "../../../components/WifiNeeded";
import useMembers from "../../../hooks/useMembers";
import { describeAmount } from "../../../utils/fileWords";
import { formatBytes } from "../../../utils/format";
import TaskStatus from "../actions/TaskStatus";
import useDeleteFromCard from "../actions/useDeleteFromCard";
import useFileTask from "../actions/useFileTask";
import Tick from "../Tick";
import useCard from "../useCard";
import useLoaded from "../useLoaded";
import useSavedRevision from "../useSavedRevision";
import CardSpace from "./CardSpace";

const GROUPS = [
  {
    name: "certain",
    label: "Safe on this phone",
    reason:
      "Checked against the card, and either saved since you connected or still kept in the app.",
  },
  {
    name: "older",
    label: "Saved to your gallery earlier",
    reason:
      "Gloaming cannot see into your gallery. Tick this only if you have not deleted them there since.",
  },
];

/** Deletes from the card only what this phone has a checked copy of. */
export default function FreeUpSpace({ navigation, route }) {
  const { cameraId } = route.params;
  const { card, index } = useCard(cameraId);
  const revision = useSavedRevision();
  const planInput = useMemo(() => ({ index, revision }), [index, revision]);
  const { value: plan, error } = useLoaded(card.planFreeUp, planInput);
  const isShared = useMembers(cameraId).length > 1;
  const [ticked, setTicked] = useState({ certain: true, older: false });
  const task = useFileTask();
  const deleteFromCard = useDeleteFromCard(cameraId, task);

  const groups = GROUPS.filter(({ name }) => plan?.[name].length > 0);
  const files = groups.flatMap(({ name }) => (ticked[name] ? plan[name] : []));
  const hasOffer = groups.length > 0;

  const footer = (
    <TaskStatus task={task}>
      {hasOffer && (
        <Button
          label={`Free up ${files.length > 0 ? formatBytes(sizeOf(files)) : "space"}`}
          disabled={files.length === 0}
          onPress={() => task.run(() => deleteFromCard(files, card.freeUp))}
        />
      )}
    </TaskStatus>
  );

  return (
    <Screen title="Free up space" footer={footer}>
      <CardSpace cameraId={cameraId} />
      <WifiNeeded compact cameraId={cameraId} purpose="to free up space" />
      <Notice tone="danger" message={error?.message} />
      {groups.map(({ name, label, reason }) => (
        <Section key={name} footer={reason}>
          <Row
            role="checkbox"
            aria-checked={ticked[name]}
            label={label}
            detail={describeAmount(plan[name].length, sizeOf(plan[name]))}
            right={<Tick checked={ticked[name]} />}
            onPress={() => setTicked({ ...ticked, [name]: !ticked[name] })}
          />
        </Section>
      ))}
      {hasOffer && isShared && (
        <Notice
          icon="people-outline"
          message="This camera is shared. The others may have no copy of these files."
        />
      )}
      {!plan && !error && (
        <EmptyState busy icon="checkmark-done" title="Checking your copies" />
      )}
      {plan && !hasOffer && (
        <EmptyState
          icon="checkmark-done"
          title="No saved files on the card"
          message="Only files that this phone has saved and checked can be cleared from here."
        >
          <Button
            variant="outline"
            label="Open Files"
            onPress={() => navigation.popTo("Files", { cameraId })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
