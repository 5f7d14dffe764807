import { useRef, useState } from "react";

/** Runs one piece of work at a time, and keeps its failure for the screen to show. */
export default function useAction(work) {
  const [state, setState] = useState({ busy: false, error: null });
  // State would be too late to stop the second tap of a double tap.
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, error: null });
    try {
      const result = await work(...args);
      setState({ busy: false, error: null });
      return result;
    } catch (error) {
      setState({ busy: false, error });
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, run };
}
