import Button from "./Button";
import styles from "./ActionRow.styles";
import FieldError from "./FieldError";
import Row from "./Row";

/** A Row with a button that runs a useAction, whose failure shows below it. */
export default function ActionRow({ action, actionLabel, ...row }) {
  return (
    <>
      <Row
        {...row}
        style={styles.row}
        right={
          <Button
            compact
            variant="plain"
            label={actionLabel}
            aria-label={`${actionLabel} ${row.label}`}
            busy={action.busy}
            onPress={action.run}
          />
        }
      />
      <FieldError message={action.error?.message} style={styles.error} />
    </>
  );
}
