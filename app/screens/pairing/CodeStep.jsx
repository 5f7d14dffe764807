import { codeForm } from "@gloaming/modules/rules";
import Button from "../../components/Button";
import CodeField from "../../components/CodeField";
import FormField from "../../components/FormField";
import Text from "../../components/Text";
import useHasVerticalSpace from "../../hooks/useHasVerticalSpace";
import useSchemaForm from "../../hooks/useSchemaForm";
import { countOf } from "../../utils/format";
import { warn } from "../../utils/haptics";
import ChooseAnother from "./ChooseAnother";
import styles from "./CodeStep.styles";
import StepScreen from "./StepScreen";
import useSecondsLeft from "./useSecondsLeft";

function describeWrongCode({ message, triesLeft }) {
  if (!triesLeft) return message;
  return `${message} ${countOf(triesLeft, "try", "tries")} left.`;
}

export default function CodeStep({ pairing, session }) {
  const form = useSchemaForm(codeForm, { code: "" });
  const secondsBlocked = useSecondsLeft(session.blockedUntil);
  const isBlocked = secondsBlocked > 0;
  const hasVerticalSpace = useHasVerticalSpace();

  const pair = form.handleSubmit(async ({ code }) => {
    try {
      await pairing.submitCode(code);
    } catch (error) {
      warn();
      form.setValue("code", "");
      if (error.code === "wrongCode") {
        const message = describeWrongCode(error);
        form.setError("code", { message }, { shouldFocus: true });
      }
    }
  });

  return (
    <StepScreen
      step={2}
      icon="keypad-outline"
      title="Enter the pairing code"
      message={`Type the 6 digits printed on ${session.chosen.name}.`}
      footer={
        <>
          <Button
            label="Pair"
            busy={session.busy}
            disabled={isBlocked}
            onPress={pair}
          />
          {hasVerticalSpace && <ChooseAnother pairing={pairing} />}
        </>
      }
    >
      <FormField
        as={CodeField}
        control={form.control}
        name="code"
        label="Pairing code"
        autoFocus
        editable={!isBlocked}
        onSubmitEditing={pair}
      />
      {isBlocked && (
        <Text role="timer" tone="danger" style={styles.blocked}>
          Too many wrong codes. Try again in {secondsBlocked} s.
        </Text>
      )}
      {!hasVerticalSpace && <ChooseAnother pairing={pairing} />}
    </StepScreen>
  );
}
