import { View } from "react-native";
import Icon from "../../../components/Icon";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import styles from "./ActionBar.styles";
import TaskStatus from "./TaskStatus";

const LOOKS = {
  save: { label: "Save", icon: "download-outline", tone: "accent" },
  saveAgain: { label: "Save again", icon: "duplicate-outline", tone: "text" },
  move: { label: "Move to gallery", icon: "images-outline", tone: "accent" },
  share: { label: "Share", icon: "share-outline", tone: "text" },
  remove: { label: "Delete", icon: "trash-outline", tone: "danger" },
};

/** `actions` maps keys of LOOKS to the work each does. One that is false is left out. */
export default function ActionBar({ task, actions, disabled }) {
  const offered = Object.entries(LOOKS).filter(([name]) => actions[name]);

  return (
    <TaskStatus task={task}>
      <View style={styles.bar}>
        {offered.map(([name, { label, icon, tone }]) => (
          <Touchable
            key={name}
            disabled={disabled}
            onPress={() => task.run(actions[name])}
            style={styles.action}
          >
            <Icon name={icon} size={24} tone={tone} />
            <Text variant="secondary" tone={tone} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </TaskStatus>
  );
}
