import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import useAction from "../hooks/useAction";
import useServices from "../hooks/useServices";
import { describeAmount } from "../utils/fileWords";
import { formatBytes } from "../utils/format";
import ActionRow from "./ActionRow";
import Row from "./Row";

/** What the app keeps of the cameras' files on this phone. */
export default function StorageRows() {
  const navigation = useNavigation();
  const { saved, pictures } = useServices().sdCard;
  const keptCount = useStore(saved.store, (state) => state.kept.length);
  const keptBytes = useStore(saved.store, (state) => state.keptBytes);
  const cacheBytes = useStore(pictures.store, (state) => state.cacheBytes);
  const clearCache = useAction(() => pictures.clear());

  return (
    <>
      <Row
        icon="folder-outline"
        label="Files kept in the app"
        detail={keptCount ? describeAmount(keptCount, keptBytes) : "None"}
        onPress={() => navigation.navigate("SavedFiles")}
      />
      <ActionRow
        icon="images-outline"
        label="Cached pictures"
        detail={`${formatBytes(cacheBytes)}. Clearing never removes a saved file.`}
        actionLabel="Clear"
        action={clearCache}
        isActionDisabled={cacheBytes === 0}
      />
    </>
  );
}
