import Notice from "../../components/Notice";
import useCloud from "../../hooks/useCloud";
import useNow from "../../hooks/useNow";
import { formatAgo } from "../../utils/format";

export default function SnapshotNotice({ cameraId, link }) {
  const now = useNow();
  const snapshot = useCloud(({ rows }) => rows.settings.get(cameraId));
  const age = formatAgo(snapshot?.updatedAt ?? now, now);

  return (
    <Notice
      tone="secondary"
      icon="time-outline"
      message={`Not connected. These settings were last updated ${age}.`}
      actionLabel={link.connecting ? "Connecting…" : "Connect"}
      onAction={link.connect}
    />
  );
}
