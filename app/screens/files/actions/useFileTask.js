import { useEffect, useRef, useState } from "react";
import useAction from "../../../hooks/useAction";
import useKeepAwake from "../../../hooks/useKeepAwake";
import useToast from "../../../hooks/useToast";
import { countOf } from "../../../utils/format";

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
  // A locked screen suspends the app, which would fail the rest of a long delete or share.
  useKeepAwake(progress !== null);

  const toast = useToast();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function reportFailures(failedFiles, failureLabel) {
    const title = `${countOf(failedFiles.length, "file")} ${failureLabel}`;
    if (isMounted.current) setFailures({ title, failed: failedFiles });
    else toast(title);
  }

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
      if (failed.length > 0) reportFailures(failed, failedAs);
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
