import PillRow from "../../components/PillRow";
import styles from "./PillControl.styles";

export default function PillControl({ setting, choices, ...props }) {
  const options = choices.map((value) => ({
    value,
    label: setting.describe(value),
  }));
  return (
    <PillRow
      wrap
      label={setting.label}
      options={options}
      pillStyle={styles.pill}
      {...props}
    />
  );
}
