import { useController } from "react-hook-form";
import FieldError from "../../../components/FieldError";
import Row from "../../../components/Row";
import usePlatform from "../../../hooks/usePlatform";
import { colors } from "../../../theme";
import styles from "./TimeField.styles";

const DID_NOT_OPEN = { message: "The clock did not open. Try again." };

export default function TimeField({ form, name, label, detail }) {
  const { TimePicker } = usePlatform();
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <>
      <Row
        label={label}
        detail={detail}
        right={
          <TimePicker
            label={label}
            value={field.value}
            onChange={field.onChange}
            onError={() => form.setError(name, DID_NOT_OPEN)}
            accentColor={colors.accent}
            style={styles.picker}
            textStyle={styles.time}
          />
        }
      />
      <FieldError message={fieldState.error?.message} style={styles.error} />
    </>
  );
}
