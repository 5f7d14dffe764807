import { useState } from "react";
import useAction from "../../hooks/useAction";
import { chooseMountPhoto, takeMountPhoto } from "./pickMountPhoto";

export default function usePhotoChoice() {
  const [uri, setUri] = useState(null);
  const { run, busy, error } = useAction(async (pick) => setUri(await pick()));

  return {
    uri,
    busy,
    error,
    take: () => run(takeMountPhoto),
    choose: () => run(chooseMountPhoto),
    remove: () => setUri(null),
  };
}
