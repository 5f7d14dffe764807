import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import useAction from "../hooks/useAction";
import useServices from "../hooks/useServices";
import { describeAmount } from "../utils/fileWords";
import { formatBytes } from "../utils/format";
import Button from "./Button";
import Row from "./Row";

/** What the app keeps of the cameras' files on this phone. */
export default function StorageRows() {
  const navigation = useNavigation();
  const { saved, pictures } = useServices().sdCard;
  const keptCount = useStore(saved.store, (state) => state.kept.length);
  const keptBytes = useStore(saved.store, (state) => state.keptBytes);
  const cacheBytes = useStore(pictures.store, (state) => state.cacheBytes);
  const clearing = useAction(() => pictures.clear());

  return (
    <>
      <Row
        icon="folder-outline"
        label="Files kept in the app"
        detail={keptCount ? describeAmount(keptCount, keptBytes) : "None"}
        onPress={() => navigation.navigate("SavedFiles")}
      />
      <Row
        icon="images-outline"
        label="Cached pictures"
        detail={
          clearing.error?.message ??
          `${formatBytes(cacheBytes)}. Clearing never removes a saved file.`
        }
        right={
          <Button
            compact
            variant="plain"
            label="Clear"
            aria-label="Clear cached pictures"
            busy={clearing.busy}
            disabled={cacheBytes === 0}
            onPress={clearing.run}
          />
        }
      />
    </>
  );
}
