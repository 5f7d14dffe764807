import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import { describeHour } from "../wording";

const WORDS = {
  all: { icon: "time-outline", title: "Nothing came by" },
  photo: { icon: "image-outline", title: "No photos" },
  video: { icon: "videocam-outline", title: "No videos" },
  unsaved: { icon: "checkmark-done", title: "Nothing left to save" },
};

export default function NoMatches({ filter: { kind, hour }, onClear }) {
  const where = hour === null ? "on this card" : `from ${describeHour(hour)}`;
  return (
    <EmptyState icon={WORDS[kind].icon} title={`${WORDS[kind].title} ${where}`}>
      <Button variant="outline" label="Show all files" onPress={onClear} />
    </EmptyState>
  );
}
