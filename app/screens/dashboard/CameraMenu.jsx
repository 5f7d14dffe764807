import { can } from "@gloaming/modules/rules";
import { useState } from "react";
import IconButton from "../../components/IconButton";
import Row from "../../components/Row";
import Section from "../../components/Section";
import Sheet from "../../components/Sheet";
import Spinner from "../../components/Spinner";
import useLeaveCamera from "../../hooks/useLeaveCamera";
import styles from "./CameraMenu.styles";
import EditCameraSheet from "./EditCameraSheet";
import useRemoveCamera from "./useRemoveCamera";

export default function CameraMenu({ camera, link }) {
  const [openSheet, setOpenSheet] = useState(null);
  const remove = useRemoveCamera(camera, link.connected);
  const leave = useLeaveCamera(camera.id);

  const close = () => setOpenSheet(null);
  const closeAnd = (action) => () => {
    close();
    action();
  };
  const mayRemove = can(camera.role, "remove");

  if (remove.busy) return <Spinner style={styles.spinner} />;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Camera options"
        onPress={() => setOpenSheet("menu")}
      />
      <Sheet visible={openSheet === "menu"} title={camera.name} onClose={close}>
        <Section>
          <Row label="Model" value={camera.model} />
          <Row label="Serial" value={camera.serial} />
          <Row label="Firmware" value={camera.firmware} />
        </Section>
        <Section>
          {can(camera.role, "edit") && (
            <Row
              icon="create-outline"
              label="Rename or move"
              onPress={() => setOpenSheet("edit")}
            />
          )}
          {(link.connected || link.connecting) && (
            <Row
              icon="unlink-outline"
              label="Disconnect"
              right={null}
              onPress={closeAnd(link.disconnect)}
            />
          )}
          <Row
            tone="danger"
            icon={mayRemove ? "trash-outline" : "exit-outline"}
            label={mayRemove ? "Remove camera" : "Leave camera"}
            right={null}
            onPress={closeAnd(mayRemove ? remove.run : leave)}
          />
        </Section>
      </Sheet>
      {openSheet === "edit" && (
        <EditCameraSheet camera={camera} onClose={close} />
      )}
    </>
  );
}
