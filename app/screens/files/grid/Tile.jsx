import { timeOf } from "@gloaming/modules/sd-card";
import { memo, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import Icon from "../../../components/Icon";
import Text from "../../../components/Text";
import Thumbnail from "../../../components/Thumbnail";
import Touchable from "../../../components/Touchable";
import useServices from "../../../hooks/useServices";
import { capitalise, formatDuration } from "../../../utils/format";
import Tick from "../Tick";
import useSaveState, { SAVE_STATES } from "../useSaveState";
import { MAX_TEXT_SCALE } from "./metrics";
import styles from "./Tile.styles";
import { LONG_PRESS_MS } from "./useDragSelect";

function Chip({ icon, tone = "text", text, style }) {
  return (
    <View style={[styles.chip, style]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      {Boolean(text) && (
        <Text
          variant="caption"
          tone="text"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

function SavingLine({ files }) {
  const { downloads } = useServices().sdCard;
  const fraction = useStore(downloads.store, () =>
    Math.max(...files.map(downloads.progressOf)),
  );
  return <View style={[styles.progress, { width: `${fraction * 100}%` }]} />;
}

/** What a tile holds: its name for a screen reader, and its corner chip if it needs one. */
function describeContents(files) {
  if (files.length > 1) {
    const name = `Visit of ${files.length} files`;
    return { name, chip: { icon: "layers-outline", text: files.length } };
  }
  const [{ type, durationSeconds }] = files;
  const length = durationSeconds && formatDuration(durationSeconds);
  const chip = type === "video" && { icon: "play", text: length };
  return { name: capitalise(type), length, chip };
}

/** One file or one visit. `checked` is undefined unless the user is selecting. */
function Tile({
  files,
  cameraId = files[0].cameraId,
  size,
  checked,
  isNew,
  isInView,
  onOpen,
  onToggle,
  onHold,
}) {
  const [cover] = files;
  const saveState = useSaveState(files);
  const mark = SAVE_STATES[saveState];
  const { name, length, chip } = describeContents(files);
  const isSelecting = checked !== undefined;
  // A browser swaps the element when its role changes, and would lose the finger that is on it.
  const [heldRole, setHeldRole] = useState(null);
  const role = heldRole ?? (isSelecting ? "checkbox" : "button");
  const spoken = [name, timeOf(cover), length, isNew && "New", mark.label];

  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={spoken.filter(Boolean).join(", ")}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => (isSelecting ? onToggle(files) : onOpen(cover))}
      onPressIn={() => setHeldRole(role)}
      onPressOut={() => setHeldRole(null)}
      onLongPress={() => onHold(files)}
      style={[styles.tile, size]}
    >
      <Thumbnail cameraId={cameraId} file={cover} isWanted={isInView} />
      {chip && <Chip {...chip} style={styles.topLeft} />}
      <Chip text={timeOf(cover)} style={styles.bottomLeft} />
      {mark.icon && <Chip {...mark} style={styles.bottomRight} />}
      {saveState === "saving" && <SavingLine files={files} />}
      {Boolean(checked) && <View style={styles.selected} />}
      {isSelecting && <Tick checked={checked} style={styles.topRight} />}
      {isNew && !isSelecting && <View style={styles.newDot} />}
    </Touchable>
  );
}

export default memo(Tile);
