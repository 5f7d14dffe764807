import { rowsWhere } from "@gloaming/modules/cloud-sync";
import { isInviteOpen } from "@gloaming/modules/rules";
import useCloud from "./useCloud";
import useNow from "./useNow";

const newestFirst = (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** The unanswered, unexpired invites with this `email` or `cameraId`. */
export default function useOpenInvites(field, value) {
  const invites = useCloud(({ rows }) => rowsWhere(rows.invite, field, value));
  const now = useNow();
  return invites
    .filter((invite) => isInviteOpen(invite, now))
    .sort(newestFirst);
}
