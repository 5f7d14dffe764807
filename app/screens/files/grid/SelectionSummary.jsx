import { View } from "react-native";
import Button from "../../../components/Button";
import Text from "../../../components/Text";
import { formatBytes, formatCount } from "../../../utils/format";
import styles from "./SelectionSummary.styles";

export default function SelectionSummary({ selection }) {
  const { files, bytes, hasAll, selectAll, selectNone } = selection;
  return (
    <View style={styles.summary}>
      <Text role="status" variant="strong" style={styles.count}>
        {files.length === 0
          ? "Tap files or days"
          : `${formatCount(files.length)} selected · ${formatBytes(bytes)}`}
      </Text>
      <Button
        compact
        variant="plain"
        label={hasAll ? "Select none" : "Select all"}
        onPress={hasAll ? selectNone : selectAll}
      />
    </View>
  );
}
