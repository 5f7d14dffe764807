import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import useCloud from "../../hooks/useCloud";
import useIsFirstSyncRunning from "../../hooks/useIsFirstSyncRunning";
import useUser from "../../hooks/useUser";

const NO_MATCHES = {
  icon: "search-outline",
  title: "No cameras match",
  message: "Try another site or other words.",
};
const EMPTY_SITE = {
  icon: "leaf-outline",
  title: "No cameras at this site",
  message:
    "To add one, open the camera and choose “Rename or move” from its menu.",
};

/** Why the list is empty: a filter, a first sync that has not ended, or no cameras. */
export default function NoCameras({ filter, onAdd }) {
  const navigation = useNavigation();
  const { emailProven } = useUser();
  const lastSyncAt = useCloud(({ status }) => status.lastSyncAt);
  const isFirstSyncRunning = useIsFirstSyncRunning();

  if (filter.total > 0) {
    return (
      <EmptyState {...(filter.search ? NO_MATCHES : EMPTY_SITE)}>
        <Button
          variant="outline"
          label="Show all cameras"
          onPress={filter.clear}
        />
      </EmptyState>
    );
  }

  if (isFirstSyncRunning) {
    return <EmptyState busy title="Fetching your cameras…" />;
  }

  return (
    <EmptyState
      icon="camera-outline"
      title="No cameras yet"
      message={
        lastSyncAt
          ? "Switch your trail camera on and keep it near the phone. Pairing takes about a minute."
          : "Cameras that you already have will appear once this phone is online. You can pair a new one now."
      }
    >
      <Button icon="add" label="Add camera" onPress={onAdd} />
      {/* No banner can tell of an invitation until the address is proven. */}
      {!emailProven && (
        <Button
          compact
          variant="plain"
          label="I was invited to one"
          onPress={() => navigation.navigate("Invitations")}
        />
      )}
    </EmptyState>
  );
}
