import { codeRequestForm } from "@gloaming/modules/rules";
import Button from "../../components/Button";
import SubmitButton from "../../components/SubmitButton";
import Text from "../../components/Text";
import useAndroidBack from "../../hooks/useAndroidBack";
import useSchemaForm from "../../hooks/useSchemaForm";
import EmailField from "./EmailField";

export default function EmailForm({ accounts, email, onStep }) {
  const form = useSchemaForm(codeRequestForm, { email });
  const submit = form.submit(async (values) => {
    await accounts.requestCode(values);
    onStep("code", values.email);
  });
  const goBack = () => onStep("signIn", form.getValues("email"));
  useAndroidBack(goBack);

  return (
    <>
      <Text tone="secondary">
        We will email you 6 digits. This also works if you are new, or have
        forgotten your password.
      </Text>
      <EmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <SubmitButton form={form} label="Send code" onPress={submit} />
      <Button
        compact
        variant="plain"
        label="Use a password instead"
        onPress={goBack}
      />
    </>
  );
}
