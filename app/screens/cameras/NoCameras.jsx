import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import useCloud from "../../hooks/useCloud";
import useUser from "../../hooks/useUser";

/** Why the list is empty: a filter, a first sync that has not ended, or no cameras. */
export default function NoCameras({ filter, onAdd }) {
  const navigation = useNavigation();
  const { emailProven } = useUser();
  const { phase, lastSyncAt } = useCloud((cloud) => cloud.status);

  if (filter.total > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No cameras match"
        message="Try another site or other words."
      >
        <Button
          variant="outline"
          label="Show all cameras"
          onPress={filter.clear}
        />
      </EmptyState>
    );
  }

  if (!lastSyncAt && phase === "syncing") {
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
