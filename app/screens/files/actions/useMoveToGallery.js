import useServices from "../../../hooks/useServices";
import useToast from "../../../hooks/useToast";
import { countOf } from "../../../utils/format";

/** Moves kept files to the gallery. The function resolves with whether it took them all. */
export default function useMoveToGallery(task) {
  const { saved } = useServices().sdCard;
  const toast = useToast();

  return async (files) => {
    const amount = countOf(files.length, "file");
    const areAllMoved = await task.track(
      { label: `Moving ${amount}`, failedAs: "not moved" },
      ({ onProgress }) => saved.moveToGallery(files, { onProgress }),
    );
    if (areAllMoved) toast(`${amount} moved to your gallery`);
    return areAllMoved;
  };
}
