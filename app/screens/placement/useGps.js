import { useEffect, useState } from "react";
import usePlatform from "../../hooks/usePlatform";
import findPosition from "./findPosition";

const SEARCHING = { fix: null, problem: null };

/** The phone's `fix`, or a `problem`: "denied", "off" or "noFix". */
export default function useGps() {
  const { location } = usePlatform();
  const [search, setSearch] = useState(0);
  const [outcome, setOutcome] = useState(SEARCHING);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const report = (news) => {
      if (!signal.aborted) setOutcome(news);
    };
    findPosition(location, report, signal).catch(() =>
      report({ problem: "noFix" }),
    );
    return () => controller.abort();
  }, [location, search]);

  function searchAgain() {
    setOutcome(SEARCHING);
    setSearch(search + 1);
  }

  return { ...outcome, searchAgain };
}
