import { View } from "react-native";
import Icon from "../components/Icon";
import styles from "./TabIcon.styles";

function Dot({ useBadge }) {
  return useBadge() ? <View style={styles.dot} /> : null;
}

export default function TabIcon({ name, focused, useBadge }) {
  return (
    <View>
      <Icon name={name} size={24} tone={focused ? "accent" : "secondary"} />
      {useBadge && <Dot useBadge={useBadge} />}
    </View>
  );
}
