import Button from "./Button";
import styles from "./ActionRow.styles";
import FieldError from "./FieldError";
import Row from "./Row";

/** A Row with a button that runs a useAction, whose failure shows below it. */
export default function ActionRow({
  action,
  actionLabel,
  isActionDisabled,
  ...row
}) {
  return (
    <>
      <Row
        {...row}
        right={
          <Button
            compact
            variant="plain"
            label={actionLabel}
            aria-label={`${actionLabel} ${row.label}`}
            busy={action.busy}
            disabled={isActionDisabled}
            onPress={action.run}
            style={styles.button}
          />
        }
      />
      <FieldError message={action.error?.message} style={styles.error} />
    </>
  );
}
