import { groupRefusals } from "@gloaming/modules/cloud-sync";
import { countOf, formatAgo } from "../utils/format";
import useCloud from "./useCloud";
import useNow from "./useNow";

const OFFLINE = { icon: "cloud-offline-outline", label: "Offline" };
const PHASES = {
  synced: {
    icon: "cloud-done-outline",
    advice: "This phone is up to date, and ready to use with no signal.",
  },
  syncing: {
    icon: "sync-outline",
    label: "Syncing…",
    advice: "You can carry on using the app meanwhile.",
  },
  offline: {
    ...OFFLINE,
    advice:
      "Your changes are kept on this phone, and sent when it is back online.",
  },
  paused: {
    ...OFFLINE,
    advice:
      "A camera's WiFi has no internet. Sync carries on when you leave the camera.",
  },
  failing: { icon: "warning-outline", label: "Can't sync" },
};

/** The state of sync as `{icon, tone, label, advice, lastSynced}`, in words. */
export default function useSyncSummary() {
  const { phase, lastSyncAt, problem } = useCloud(({ status }) => status);
  const waitingCount = useCloud(({ waiting }) => waiting.length);
  const refusedCount = groupRefusals(useCloud(({ refused }) => refused)).length;
  const now = useNow();

  const lastSynced = lastSyncAt && formatAgo(lastSyncAt, now);
  const isSending = phase === "synced" && waitingCount > 0;
  const state = PHASES[isSending ? "syncing" : phase];
  const label = [
    state.label ?? `Synced ${lastSynced}`,
    waitingCount > 0 && `${countOf(waitingCount, "change")} waiting`,
    refusedCount > 0 && `${countOf(refusedCount, "change")} not saved`,
  ]
    .filter(Boolean)
    .join(" · ");

  return {
    label,
    icon: refusedCount > 0 ? "alert-circle-outline" : state.icon,
    tone: refusedCount > 0 ? "danger" : "secondary",
    advice: problem ?? state.advice,
    lastSynced: state.label ? lastSynced : null,
  };
}
