import useNow from "../../hooks/useNow";

const TICK_MS = 200;

/** Whole seconds until a time, and 0 once it has passed. */
export default function useSecondsLeft(until) {
  const now = useNow(TICK_MS);
  if (now >= until) return 0;
  return Math.max(1, Math.round((until - now) / 1000));
}
