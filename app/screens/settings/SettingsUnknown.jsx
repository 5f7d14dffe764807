import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";

/** For a camera whose settings no phone has read yet. */
export default function SettingsUnknown({ link, error, onRetry }) {
  if (!link.connected) {
    return (
      <EmptyState
        icon="options-outline"
        title="Connect to see the settings"
        message={
          link.error?.message ??
          "Once they have been read from the camera, they show here wherever you are."
        }
      >
        <Button label="Connect" busy={link.connecting} onPress={link.connect} />
      </EmptyState>
    );
  }

  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="The settings could not be read"
        message={error.message}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }

  return <EmptyState busy icon="options-outline" title="Reading settings…" />;
}
