import { useState } from "react";
import useAction from "../../hooks/useAction";
import usePlatform from "../../hooks/usePlatform";
import { chooseMountPhoto, takeMountPhoto } from "./pickMountPhoto";

export default function usePhotoChoice() {
  const { temporaryFiles } = usePlatform();
  const [photo, setPhoto] = useState(null);
  const { run, busy, error } = useAction(async (pickPhoto) =>
    setPhoto(await pickPhoto(temporaryFiles)),
  );

  return {
    uri: photo?.uri,
    bytes: photo?.bytes,
    busy,
    error,
    take: () => run(takeMountPhoto),
    choose: () => run(chooseMountPhoto),
    remove: () => setPhoto(null),
  };
}
