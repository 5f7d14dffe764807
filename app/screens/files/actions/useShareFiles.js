import { Failure } from "@gloaming/modules/transport";
import useServices from "../../../hooks/useServices";
import { countOf } from "../../../utils/format";

const MOST_SHARED_AT_ONCE = 100;

export default function useShareFiles(task) {
  const { sdCard } = useServices();

  return async (cameraId, files) => {
    if (files.length > MOST_SHARED_AT_ONCE) {
      throw new Failure(
        "tooMany",
        `Share up to ${MOST_SHARED_AT_ONCE} files at a time.`,
      );
    }
    const label = `Getting ${countOf(files.length, "file")} ready`;
    await task.track({ label, canCancel: true }, (watch) =>
      sdCard.share(cameraId, files, watch),
    );
  };
}
