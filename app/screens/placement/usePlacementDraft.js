import { coordinatesForm, placementForm } from "@gloaming/modules/rules";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import usePlatform from "../../hooks/usePlatform";
import useSchemaForm from "../../hooks/useSchemaForm";
import useGps from "./useGps";

const COORDINATES = ["latitude", "longitude"];
const EMPTY = { latitude: "", longitude: "", notes: "" };

/** The position is the typed one, else where the pin was dropped, else the GPS's. */
export default function usePlacementDraft() {
  const hasMap = usePlatform().map.isAvailable();
  const gps = useGps();
  const [dropped, setDropped] = useState(null);
  const [wantsToType, setWantsToType] = useState(false);
  const form = useSchemaForm(placementForm(dropped ?? gps.fix), EMPTY);

  const [latitude, longitude] = useWatch({
    control: form.control,
    name: COORDINATES,
  });
  const typed = coordinatesForm.safeParse({ latitude, longitude }).data;
  const { isDirty } = form.formState;

  function dropPin(position) {
    COORDINATES.forEach((name) => form.resetField(name));
    setDropped(position);
  }

  return {
    form,
    gps,
    hasMap,
    position: typed ?? dropped ?? gps.fix,
    isTyping: wantsToType || !hasMap || Boolean(gps.problem),
    hasChanges: isDirty || Boolean(dropped),
    dropPin,
    startTyping: () => setWantsToType(true),
    returnToGps() {
      dropPin(null);
      gps.searchAgain();
    },
  };
}
