import { createCameraLink } from "@gloaming/modules/camera-link";
import { createCloud, createMountPhotos } from "@gloaming/modules/cloud-sync";
import { createSdCard } from "@gloaming/modules/sd-card";

/** Wires the modules together for the account that is signed in. */
export default function createServices({ platform, accounts }) {
  const cloud = createCloud({ platform, accounts });
  const link = createCameraLink({ platform, cloud });
  const sdCard = createSdCard({ platform, link, cloud });
  const mountPhotos = createMountPhotos({ platform, cloud });
  cloud.onAccountDeleted(sdCard.erase);
  cloud.onAccountDeleted(mountPhotos.erase);

  // The cloud is last, so that the others are listening before it says a camera has gone.
  const started = [sdCard, mountPhotos, cloud];

  return {
    accounts,
    cloud,
    link,
    sdCard,
    mountPhotos,
    start: () => started.forEach((service) => service.start()),
    stop: () => [link, ...started].forEach((service) => service.stop()),
  };
}
