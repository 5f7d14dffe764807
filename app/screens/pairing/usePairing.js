import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import useMayParkDownloads from "../../hooks/useMayParkDownloads";
import useServices from "../../hooks/useServices";
import useToast from "../../hooks/useToast";

/** A pairing session that starts with the screen and ends with it. */
export default function usePairing() {
  const { link } = useServices();
  const navigation = useNavigation();
  const mayTakeLink = useEffectEvent(useMayParkDownloads());
  const toast = useToast();
  const [pairing] = useState(link.createPairing);

  useEffect(() => {
    let isOpen = true;
    mayTakeLink().then((mayStart) => {
      if (!isOpen) return;
      if (mayStart) pairing.start();
      else navigation.goBack();
    });

    return () => {
      isOpen = false;
      pairing.close().then((cameraNames) => {
        if (cameraNames.length === 0) return;
        toast(
          `Pairing is unfinished. Add ${cameraNames.join(" and ")} again on this phone.`,
        );
      });
    };
  }, [pairing, navigation, toast]);

  return { pairing, session: useStore(pairing.store) };
}
