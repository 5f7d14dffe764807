import Screen from "../../components/Screen";
import useCameraLink from "../../hooks/useCameraLink";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import ApplyBar from "./ApplyBar";
import SettingGroups from "./SettingGroups";
import SettingsUnknown from "./SettingsUnknown";
import SnapshotNotice from "./SnapshotNotice";
import Upkeep from "./Upkeep";
import useSettingsEditor from "./useSettingsEditor";

export default function SettingsForm({ camera }) {
  const link = useCameraLink(camera.id);
  const { draft, edit, apply, refresh } = useSettingsEditor(camera.id);
  const top = { title: "Settings", subtitle: camera.name };

  useLeaveGuard(Object.keys(draft.edits).length > 0, {
    message: "They have not been applied to the camera.",
  });

  if (!draft.held) {
    return (
      <Screen {...top}>
        <SettingsUnknown link={link} error={draft.error} onRetry={refresh} />
      </Screen>
    );
  }

  return (
    <Screen
      {...top}
      footer={<ApplyBar draft={draft} link={link} onApply={apply} />}
    >
      {!link.connected && <SnapshotNotice cameraId={camera.id} link={link} />}
      <SettingGroups draft={draft} onEdit={edit} />
      <Upkeep camera={camera} link={link} version={draft.held.version} />
    </Screen>
  );
}
