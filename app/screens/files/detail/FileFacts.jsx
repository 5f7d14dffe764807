import { hasUnsetClock } from "@gloaming/modules/sd-card";
import { View } from "react-native";
import Badge from "../../../components/Badge";
import Fact from "../../../components/Fact";
import Text from "../../../components/Text";
import usePlacementAt from "../../../hooks/usePlacementAt";
import { formatBytes, formatDuration } from "../../../utils/format";
import useSaveState, { SAVE_STATES } from "../useSaveState";
import { describeMoment } from "../wording";
import styles from "./FileFacts.styles";

/** A fact that reads as nothing is left out. */
const FACTS = [
  {
    label: "Taken",
    icon: "calendar-outline",
    read: ({ file }) =>
      hasUnsetClock(file) ? "Clock not set" : describeMoment(file),
  },
  {
    label: "Size",
    icon: "document-outline",
    read: ({ file }) => formatBytes(file.sizeBytes),
  },
  {
    label: "Picture",
    icon: "expand-outline",
    read: ({ file }) => file.width && `${file.width} × ${file.height}`,
  },
  {
    label: "Length",
    icon: "time-outline",
    read: ({ file }) =>
      file.durationSeconds && formatDuration(file.durationSeconds),
  },
  { label: "Folder", icon: "folder-outline", read: ({ file }) => file.folder },
  {
    label: "Camera",
    icon: "camera-outline",
    read: ({ cameraName }) => cameraName,
  },
  {
    label: "Placement",
    icon: "location-outline",
    read: ({ placement }) => placement?.label,
  },
];

export default function FileFacts({ file, cameraId, cameraName }) {
  const { label: saveLabel, tone } = SAVE_STATES[useSaveState([file])];
  const placement = usePlacementAt(cameraId, file.takenMs);
  const facts = FACTS.map(({ read, ...fact }) => ({
    ...fact,
    value: read({ file, cameraName, placement }),
  })).filter(({ value }) => value);

  return (
    <View>
      <View style={styles.top}>
        <Text
          role="heading"
          aria-level={2}
          variant="display"
          style={styles.name}
        >
          {file.name}
        </Text>
        <Badge label={saveLabel} tone={tone} />
      </View>
      <View style={styles.facts}>
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </View>
    </View>
  );
}
