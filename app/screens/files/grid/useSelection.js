import {
  select,
  selectedAmong,
  sizeOf,
  toggle,
} from "@gloaming/modules/sd-card";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

/** Which of the files shown are ticked. `keys` is null until selecting begins. */
export default function useSelection(shownFiles) {
  const navigation = useNavigation();
  const [keys, setKeys] = useState(null);
  const isActive = keys !== null;

  const chosen = useMemo(() => {
    const files = keys ? selectedAmong(keys, shownFiles) : [];
    return { files, bytes: sizeOf(files) };
  }, [keys, shownFiles]);

  const toggleFiles = useCallback(
    (files) => setKeys((before) => toggle(before, files)),
    [],
  );
  const add = useCallback(
    (files) => setKeys((before) => select(before, files)),
    [],
  );

  // Back first leaves the selection, as it does in the phone's own gallery.
  usePreventRemove(isActive && shownFiles.length > 0, ({ data }) => {
    if (data.action.type === "GO_BACK") setKeys(null);
    else navigation.dispatch(data.action);
  });

  return {
    ...chosen,
    keys,
    isActive,
    hasAll: shownFiles.length > 0 && chosen.files.length === shownFiles.length,
    add,
    toggle: toggleFiles,
    replace: setKeys,
    selectAll: () => add(shownFiles),
    selectNone: () => setKeys(new Set()),
    stop: () => setKeys(null),
  };
}
