import Button from "../components/Button";
import EmptyState from "../components/EmptyState";
import Screen from "../components/Screen";

const WORDING = {
  crash: {
    title: "Something went wrong",
    message:
      "Gloaming could not show this screen. Your cameras, changes and saved files are safe.",
  },
  storage: {
    title: "Could not open your cameras",
    message:
      "This phone would not let Gloaming read its storage. Nothing has been changed. Unlock the phone and try again.",
  },
};

export default function TroubleScreen({ cause, onRetry }) {
  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" {...WORDING[cause]}>
        <Button label="Try again" onPress={() => onRetry()} />
      </EmptyState>
    </Screen>
  );
}
