import { useEffect, useState } from "react";

export const DOUBLE_TAP_MS = 500;

/** For a button that takes another's place, and must not catch its second tap. */
export default function useIsPastDoubleTap() {
  const [isPast, setIsPast] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsPast(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isPast;
}
