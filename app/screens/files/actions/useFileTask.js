import { useEffect, useState } from "react";
import useAction from "../../../hooks/useAction";

/**
 * One action on some files at a time. `run(work)` keeps what it throws; inside it,
 * `track` shows the progress of a long step and lists the files that it failed on.
 */
export default function useFileTask() {
  const [progress, setProgress] = useState(null);
  const [failures, setFailures] = useState(null);
  const { run, error } = useAction((work) => work());

  const cancel = progress?.cancel;
  useEffect(() => cancel, [cancel]);

  /** Resolves with whether the step succeeded for every file. */
  async function track({ label, failedAs, canCancel }, step) {
    const request = new AbortController();
    const stop = canCancel ? () => request.abort() : undefined;
    setProgress({ label, fraction: 0, cancel: stop });
    try {
      const outcome = await step({
        signal: request.signal,
        onProgress: (done, total = 1) =>
          setProgress((shown) => shown && { ...shown, fraction: done / total }),
      });
      const failed = outcome?.failed ?? [];
      if (failed.length > 0) setFailures({ failedAs, failed });
      return failed.length === 0;
    } finally {
      setProgress(null);
    }
  }

  return {
    run,
    track,
    progress,
    error: error?.code === "aborted" ? null : error,
    failures,
    dismissFailures: () => setFailures(null),
  };
}
