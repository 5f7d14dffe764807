import { can } from "@gloaming/modules/rules";
import { useState } from "react";
import Button from "../../components/Button";
import ChangeWifiSheet from "../../components/ChangeWifiSheet";
import FieldError from "../../components/FieldError";
import Row from "../../components/Row";
import Section from "../../components/Section";
import Spinner from "../../components/Spinner";
import useCameraClock from "../../hooks/useCameraClock";
import useFormatCard from "../../hooks/useFormatCard";
import styles from "./Upkeep.styles";

function TimeSyncRow({ cameraId }) {
  const { verdict, run, busy, error } = useCameraClock(cameraId);
  return (
    <>
      <Row
        icon="time-outline"
        label="Time sync"
        detail={verdict?.message ?? "Connect to check the camera's clock."}
        right={
          <Button
            compact
            variant="outline"
            label="Set clock"
            busy={busy}
            disabled={!verdict}
            onPress={run}
          />
        }
      />
      <FieldError message={error?.message} style={styles.error} />
    </>
  );
}

function describeWifi({ wifiMode, wifiSsid, address }) {
  if (wifiMode === "hotspot") return "Its own hotspot";
  return address ? `Joins ${wifiSsid}` : `Could not join ${wifiSsid}`;
}

function WifiRow({ camera }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="wifi-outline"
        label="Camera WiFi"
        detail={describeWifi(camera)}
        onPress={() => setIsOpen(true)}
      />
      <ChangeWifiSheet
        cameraId={camera.id}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function whyNotFormat(status) {
  if (!status) return "Connect to format the card.";
  if (status.cardState === "missing") return "There is no card in the camera.";
  return status.recording ? "Stop the recording first." : null;
}

function FormatRow({ cameraId, status }) {
  const { run, busy, error } = useFormatCard(cameraId);
  const obstacle = whyNotFormat(status);
  return (
    <>
      <Row
        icon="trash-outline"
        tone="danger"
        label="Format SD card"
        detail={obstacle ?? "Erases every photo and video on the card."}
        disabled={busy || obstacle !== null}
        right={busy && <Spinner />}
        onPress={run}
      />
      <FieldError message={error?.message} style={styles.error} />
    </>
  );
}

/** What is done to the camera at once, without Apply. */
export default function Upkeep({ camera, link, version }) {
  const about = `${camera.model} · firmware ${camera.firmware} · settings version ${version}`;
  return (
    <Section title="Camera" footer={about}>
      <TimeSyncRow cameraId={camera.id} />
      {can(camera.role, "changeWifi") && <WifiRow camera={camera} />}
      <FormatRow cameraId={camera.id} status={link.status} />
    </Section>
  );
}
