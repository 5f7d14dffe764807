import { useEffect, useId } from "react";
import usePlatform from "./usePlatform";

// Android refuses both calls while its activity is away, when the screen is not ours anyway.
const ignore = () => {};

export default function useKeepAwake(isNeeded = true) {
  const { keepAwake } = usePlatform();
  const tag = useId();

  useEffect(() => {
    if (!isNeeded) return;
    keepAwake.activate(tag).catch(ignore);
    return () => {
      keepAwake.deactivate(tag).catch(ignore);
    };
  }, [isNeeded, keepAwake, tag]);
}
