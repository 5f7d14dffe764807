import { useEffect, useState } from "react";

/** The time in milliseconds, renewed at an interval, for ages and countdowns. */
export default function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
