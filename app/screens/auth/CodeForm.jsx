import { codeVerifyForm } from "@gloaming/modules/rules";
import { View } from "react-native";
import Button from "../../components/Button";
import CodeField from "../../components/CodeField";
import FormField from "../../components/FormField";
import Notice from "../../components/Notice";
import Text from "../../components/Text";
import useAction from "../../hooks/useAction";
import useAndroidBack from "../../hooks/useAndroidBack";
import useSchemaForm from "../../hooks/useSchemaForm";
import useToast from "../../hooks/useToast";

export default function CodeForm({ accounts, email, onStep }) {
  const toast = useToast();
  const form = useSchemaForm(codeVerifyForm, { email, code: "" });
  const { errors, isSubmitting } = form.formState;
  const submit = form.submit(accounts.verifyCode);
  const resend = useAction(async () => {
    await accounts.requestCode({ email });
    form.reset();
    toast("A new code is on its way.");
  });
  const goBack = () => onStep("email", email);
  useAndroidBack(goBack);

  return (
    <>
      <Text tone="secondary">Type the 6 digits that we sent to {email}.</Text>
      <FormField
        as={CodeField}
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <Notice tone="danger" message={(errors.root ?? resend.error)?.message} />
      <Button label="Sign in" busy={isSubmitting} onPress={submit} />
      <View>
        <Button
          compact
          variant="plain"
          label="Send a new code"
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button
          compact
          variant="plain"
          label="Use another address"
          onPress={goBack}
        />
      </View>
    </>
  );
}
