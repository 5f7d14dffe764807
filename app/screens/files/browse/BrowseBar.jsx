import { useState } from "react";
import { View } from "react-native";
import Button from "../../../components/Button";
import IconButton from "../../../components/IconButton";
import useFilesOfKind from "../useFilesOfKind";
import styles from "./BrowseBar.styles";
import OptionsSheet from "./OptionsSheet";
import SaveNewSheet from "./SaveNewSheet";

/** The foot of Files while nothing is being selected. */
export default function BrowseBar({ cameraId, index, grouping, refresh }) {
  const [sheet, setSheet] = useState(null);
  const unsaved = useFilesOfKind(index.files, "unsaved");
  const isAllSaved = unsaved.length === 0 && index.complete;
  const close = () => setSheet(null);

  return (
    <View style={styles.bar}>
      <IconButton
        icon="refresh"
        label="Refresh"
        size={21}
        disabled={refresh.busy}
        onPress={refresh.run}
        style={styles.round}
      />
      <Button
        icon={isAllSaved ? "checkmark-done" : "download-outline"}
        label={isAllSaved ? "All saved" : "Save new"}
        variant={isAllSaved ? "outline" : "primary"}
        disabled={isAllSaved}
        onPress={() => setSheet("saveNew")}
        style={styles.main}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        size={21}
        onPress={() => setSheet("options")}
        style={styles.round}
      />
      {sheet === "saveNew" && (
        <SaveNewSheet
          cameraId={cameraId}
          index={index}
          unsaved={unsaved}
          onClose={close}
        />
      )}
      {sheet === "options" && (
        <OptionsSheet cameraId={cameraId} grouping={grouping} onClose={close} />
      )}
    </View>
  );
}
