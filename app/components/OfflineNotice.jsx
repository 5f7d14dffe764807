import useCloud from "../hooks/useCloud";
import useMayParkDownloads from "../hooks/useMayParkDownloads";
import useServices from "../hooks/useServices";
import Notice from "./Notice";

const CAUSES = {
  offline: "You are offline.",
  paused: "A camera's WiFi has no internet.",
  failing: "Gloaming can't sync just now.",
};

/** Shown while the server is out of reach, with what that means for this screen. */
export default function OfflineNotice({ consequence }) {
  const { link } = useServices();
  const mayParkDownloads = useMayParkDownloads();
  const cause = useCloud(({ status }) => CAUSES[status.phase]);

  async function leaveHotspot() {
    if (await mayParkDownloads()) link.disconnect();
  }

  return (
    <Notice
      tone="secondary"
      icon="cloud-offline-outline"
      message={cause && `${cause} ${consequence}`}
      actionLabel={cause === CAUSES.paused && "Leave camera WiFi"}
      onAction={leaveHotspot}
    />
  );
}
