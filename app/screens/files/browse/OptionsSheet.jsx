import { can } from "@gloaming/modules/rules";
import { useNavigation } from "@react-navigation/native";
import Row from "../../../components/Row";
import Section from "../../../components/Section";
import Sheet from "../../../components/Sheet";
import Toggle from "../../../components/Toggle";
import useCamera from "../../../hooks/useCamera";
import CardSpace from "../space/CardSpace";

export default function OptionsSheet({ cameraId, grouping, onClose }) {
  const navigation = useNavigation();
  const { role } = useCamera(cameraId);

  function goTo(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet visible title="More" onClose={onClose}>
      <CardSpace cameraId={cameraId} />
      <Section>
        <Toggle
          icon="layers-outline"
          label="Group into visits"
          detail="One tile for triggers less than two minutes apart"
          value={grouping.byVisit}
          onChange={grouping.setByVisit}
        />
        {can(role, "deleteFiles") && (
          <Row
            icon="trash-bin-outline"
            label="Free up space"
            detail="Delete from the card what this phone has saved"
            onPress={() => goTo("FreeUpSpace", { cameraId })}
          />
        )}
        <Row
          icon="folder-outline"
          label="Files kept in the app"
          onPress={() => goTo("SavedFiles")}
        />
      </Section>
    </Sheet>
  );
}
