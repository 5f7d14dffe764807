import { View } from "react-native";
import Button from "../../components/Button";
import Text from "../../components/Text";
import Note from "./Note";
import PillControl from "./PillControl";
import ScheduleControl from "./schedule/ScheduleControl";
import styles from "./SettingField.styles";
import SliderControl from "./SliderControl";
import { noteFor } from "./wording";

const CONTROLS = {
  pills: PillControl,
  slider: SliderControl,
  schedule: ScheduleControl,
};

export default function SettingField({ setting, field, isFirst, ...control }) {
  const Control = CONTROLS[setting.control];
  const note = noteFor(setting, field);
  const isInTrouble = note?.tone === "danger";

  return (
    <View
      role="group"
      aria-label={setting.label}
      style={[styles.field, !isFirst && styles.divided]}
    >
      {isInTrouble && <View style={styles.inTrouble} />}
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="strong" tone={isInTrouble ? "danger" : "text"}>
            {setting.label}
          </Text>
          {setting.control === "slider" && (
            <Text variant="strong" tone={isInTrouble ? "danger" : "accent"}>
              {setting.describe(field.value)}
            </Text>
          )}
        </View>
        <Text variant="secondary">{setting.help}</Text>
      </View>

      <Control setting={setting} value={field.value} {...control} />
      {note && <Note {...note} />}

      {field.state === "conflict" && (
        <View style={styles.verdicts}>
          <Button
            compact
            variant="outline"
            label="Keep theirs"
            onPress={() => control.onChange(field.heldValue)}
          />
          <Button
            compact
            variant="outline"
            label="Use mine"
            onPress={() => control.onChange(field.value)}
          />
        </View>
      )}
    </View>
  );
}
