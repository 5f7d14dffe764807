import useCloud from "../hooks/useCloud";
import Notice from "./Notice";

const CAUSES = {
  offline: "You are offline.",
  paused: "A camera's WiFi has no internet.",
  failing: "Gloaming can't sync just now.",
};

/** Shown while the server is out of reach, with what that means for this screen. */
export default function OfflineNotice({ consequence }) {
  const cause = useCloud(({ status }) => CAUSES[status.phase]);
  return (
    <Notice
      tone="secondary"
      icon="cloud-offline-outline"
      message={cause && `${cause} ${consequence}`}
    />
  );
}
