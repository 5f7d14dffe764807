import Card from "../../components/Card";
import Row from "../../components/Row";
import { capitalise } from "../../utils/format";
import { ROLE_POWERS } from "../../utils/roleWords";
import styles from "./RoleChoice.styles";

export default function RoleChoice({ value, onChange }) {
  return (
    <Card role="radiogroup" aria-label="Role" style={styles.choices}>
      {Object.entries(ROLE_POWERS).map(([role, powers]) => (
        <Row
          key={role}
          role="radio"
          aria-checked={role === value}
          icon={role === value ? "radio-button-on" : "radio-button-off"}
          label={capitalise(role)}
          detail={powers}
          right={null}
          onPress={() => onChange(role)}
        />
      ))}
    </Card>
  );
}
