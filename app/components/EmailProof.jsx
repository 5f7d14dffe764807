import { codeForm } from "@gloaming/modules/rules";
import { useState } from "react";
import { View } from "react-native";
import useAction from "../hooks/useAction";
import useSchemaForm from "../hooks/useSchemaForm";
import useServices from "../hooks/useServices";
import useToast from "../hooks/useToast";
import useUser from "../hooks/useUser";
import Button from "./Button";
import CodeField from "./CodeField";
import styles from "./EmailProof.styles";
import FormField from "./FormField";
import Notice from "./Notice";
import Text from "./Text";

/** Has the signed-in user show, by an emailed code, that the address is theirs. */
export default function EmailProof({ reason, onProven }) {
  const { accounts, cloud } = useServices();
  const { email } = useUser();
  const toast = useToast();
  const [isSent, setIsSent] = useState(false);
  const form = useSchemaForm(codeForm, { code: "" });
  const { errors, isSubmitting } = form.formState;

  const send = useAction(async () => {
    await accounts.requestCode({ email });
    form.reset();
    if (isSent) toast("A new code is on its way.");
    setIsSent(true);
  });
  const prove = form.submit(async ({ code }) => {
    await cloud.proveEmail({ code });
    onProven?.();
  });

  return (
    <View style={styles.proof}>
      <Text tone="secondary" style={styles.words}>
        {isSent ? `Type the 6 digits that we sent to ${email}.` : reason}
      </Text>
      {isSent && (
        <FormField
          autoFocus
          as={CodeField}
          control={form.control}
          name="code"
          label="Code"
          autoComplete="one-time-code"
          onSubmitEditing={prove}
        />
      )}
      <Notice tone="danger" message={(errors.root ?? send.error)?.message} />
      {isSent && <Button label="Confirm" busy={isSubmitting} onPress={prove} />}
      <Button
        variant={isSent ? "plain" : "primary"}
        label={isSent ? "Send a new code" : "Email me a code"}
        busy={send.busy}
        onPress={send.run}
      />
    </View>
  );
}
