import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import useAction from "../../hooks/useAction";
import useCameraLink from "../../hooks/useCameraLink";
import useServices from "../../hooks/useServices";

/**
 * A camera's card and what is known of it, kept current while the screen is
 * mounted. A camera that is already in reach is asked for its WiFi.
 */
export default function useCard(cameraId) {
  const card = useServices().sdCard.card(cameraId);
  const { connected, connecting, wifiError, connectWifi } =
    useCameraLink(cameraId);

  const askForWifi = useEffectEvent(() => {
    if ((connected || connecting) && !wifiError) connectWifi();
  });
  useEffect(() => {
    askForWifi();
    return card.open();
  }, [card]);

  const refresh = useAction(async () => {
    if (await connectWifi()) await card.refresh();
  });

  return { card, refresh, index: useStore(card.store) };
}
