import { useState } from "react";
import useAction from "../hooks/useAction";
import useCloud from "../hooks/useCloud";
import useNow from "../hooks/useNow";
import useServices from "../hooks/useServices";
import useSyncSummary from "../hooks/useSyncSummary";
import { describeEdit, describeEditDetail } from "../utils/describeEdit";
import { formatAgo } from "../utils/format";
import Button from "./Button";
import RefusedEdits from "./RefusedEdits";
import Row from "./Row";
import Section from "./Section";
import Sheet from "./Sheet";

const PAGE_SIZE = 30;

function WaitingEdits() {
  const waiting = useCloud((state) => state.waiting);
  const sites = useCloud(({ rows }) => rows.site);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const now = useNow();
  if (waiting.length === 0) return null;

  return (
    <Section title="Waiting to be sent">
      {waiting.slice(0, shownCount).map((edit) => (
        <Row
          key={edit.id}
          label={describeEdit(edit, sites)}
          detail={describeEditDetail(edit)}
          value={formatAgo(edit.madeAt, now)}
        />
      ))}
      {waiting.length > shownCount && (
        <Button
          variant="plain"
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

export default function SyncSheet({ onClose }) {
  const { cloud } = useServices();
  const { icon, label, advice, lastSynced } = useSyncSummary();
  const sync = useAction(cloud.syncNow);

  return (
    <Sheet visible title="Sync" onClose={onClose}>
      <Section footer={lastSynced && `Last synced ${lastSynced}.`}>
        <Row icon={icon} label={label} detail={advice} />
      </Section>
      <Button label="Sync now" busy={sync.busy} onPress={sync.run} />
      <RefusedEdits />
      <WaitingEdits />
    </Sheet>
  );
}
