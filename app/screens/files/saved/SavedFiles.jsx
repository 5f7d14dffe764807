import { sizeOf } from "@gloaming/modules/sd-card";
import { useCallback } from "react";
import EmptyState from "../../../components/EmptyState";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { describeAmount } from "../../../utils/fileWords";
import KeptActions from "../actions/KeptActions";
import FileGrid from "../grid/FileGrid";
import SelectButton from "../grid/SelectButton";
import SelectionSummary from "../grid/SelectionSummary";
import useSelection from "../grid/useSelection";
import MoveAllButton from "./MoveAllButton";
import styles from "./SavedFiles.styles";
import useKeptFiles from "./useKeptFiles";

const TITLE = "Kept in the app";

/** Files that the gallery could not take. They outlive their card and their camera. */
export default function SavedFiles({ navigation }) {
  const files = useKeptFiles();
  const selection = useSelection(files);
  const open = useCallback(
    ({ key }) => navigation.navigate("SavedFile", { fileKey: key }),
    [navigation],
  );

  if (files.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="folder-outline"
          title="Nothing kept here"
          message="Saved files go to your phone's gallery. Any that it cannot take are kept here."
        />
      </Screen>
    );
  }

  const footer = selection.isActive ? (
    <>
      <SelectionSummary selection={selection} />
      <KeptActions files={selection.files} onDone={selection.stop} />
    </>
  ) : (
    <MoveAllButton files={files} />
  );

  return (
    <Screen
      title={TITLE}
      subtitle={describeAmount(files.length, sizeOf(files))}
      right={<SelectButton selection={selection} />}
      footer={footer}
      scroll={false}
    >
      <FileGrid
        files={files}
        selection={selection}
        onOpen={open}
        header={
          <Notice
            tone="secondary"
            message="These files are not in your gallery. Removing the app removes them too."
            style={styles.notice}
          />
        }
      />
    </Screen>
  );
}
