import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";
import DownloadProgress from "../../../components/DownloadProgress";
import Notice from "../../../components/Notice";
import Row from "../../../components/Row";
import Section from "../../../components/Section";
import WifiNeeded from "../../../components/WifiNeeded";
import useConfirm from "../../../hooks/useConfirm";
import useServices from "../../../hooks/useServices";
import { countOf, formatBytes } from "../../../utils/format";
import FailureList from "../FailureList";
import ActiveFile from "./ActiveFile";

/** One camera's downloads: what is under way, what failed, and what to do about it. */
export default function Batch({ batch }) {
  const { cameraId, cameraName, phase, failed, remaining, keptInApp } = batch;
  const { downloads } = useServices().sdCard;
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function cancel() {
    const isConfirmed = await confirm({
      title: `Leave ${countOf(remaining, "file")} unsaved?`,
      message:
        "What is saved already stays on this phone. Nothing leaves the card.",
      confirmLabel: "Stop saving",
      cancelLabel: "Keep saving",
    });
    if (isConfirmed) downloads.cancel(cameraId);
  }

  return (
    <>
      <Section
        title={cameraName}
        footer={
          remaining > 0 &&
          `${formatBytes(batch.doneBytes)} of ${formatBytes(batch.totalBytes)}. Stay near the camera and keep the app open.`
        }
      >
        <DownloadProgress batch={batch} />
        {remaining > 0 && (
          <Row
            icon="close-circle-outline"
            label="Cancel the rest"
            right={null}
            onPress={cancel}
          />
        )}
      </Section>
      {phase === "waiting" && (
        <WifiNeeded compact cameraId={cameraId} purpose="to go on saving" />
      )}
      {keptInApp > 0 && (
        <Notice
          icon="folder-outline"
          message={`The gallery did not take ${countOf(keptInApp, "file")}, now kept in the app.`}
          actionLabel="View"
          onAction={() => navigation.navigate("SavedFiles")}
        />
      )}
      {failed.length > 0 && (
        <>
          <FailureList title="Not saved" failures={failed} />
          <Button
            icon="refresh"
            label={`Retry ${countOf(failed.length, "file")}`}
            onPress={() => downloads.retryFailed(cameraId)}
          />
        </>
      )}
      {batch.active.length > 0 && (
        <Section title="Saving now">
          {batch.active.map((file) => (
            <ActiveFile key={file.key} cameraId={cameraId} file={file} />
          ))}
        </Section>
      )}
    </>
  );
}
