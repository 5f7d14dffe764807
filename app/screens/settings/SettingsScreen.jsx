import { can } from "@gloaming/modules/rules";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import useCamera from "../../hooks/useCamera";
import SettingsForm from "./SettingsForm";

export default function SettingsScreen({ route }) {
  const camera = useCamera(route.params.cameraId);
  if (can(camera.role, "changeSettings")) {
    return <SettingsForm camera={camera} />;
  }

  // An owner can lower a role while this screen is open.
  return (
    <Screen title="Settings" subtitle={camera.name}>
      <EmptyState
        icon="lock-closed-outline"
        title="You are now a viewer"
        message="Ask the camera's owner to make you an operator if you need to change its settings."
      />
    </Screen>
  );
}
