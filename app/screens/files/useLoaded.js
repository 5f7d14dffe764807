import { useEffect, useEffectEvent, useState } from "react";

/** What `load` resolves with, as `{ value, error }`. It runs again whenever `input` changes. */
export default function useLoaded(load, input) {
  const [answer, setAnswer] = useState({});
  const ask = useEffectEvent(load);

  useEffect(() => {
    let isCurrent = true;
    ask().then(
      (value) => isCurrent && setAnswer({ value }),
      (error) => isCurrent && setAnswer({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [input]);

  return answer;
}
