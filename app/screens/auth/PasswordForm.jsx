import { LIMITS, signInForm, signUpForm } from "@gloaming/modules/rules";
import { View } from "react-native";
import Button from "../../components/Button";
import FormField from "../../components/FormField";
import SubmitButton from "../../components/SubmitButton";
import useAndroidBack from "../../hooks/useAndroidBack";
import useSchemaForm from "../../hooks/useSchemaForm";
import EmailField from "./EmailField";

const STEPS = {
  signIn: {
    schema: signInForm,
    action: "Sign in",
    password: { autoComplete: "current-password" },
    other: { step: "signUp", label: "New here? Sign up" },
  },
  signUp: {
    schema: signUpForm,
    action: "Create account",
    password: {
      autoComplete: "new-password",
      hint: `At least ${LIMITS.passwordMin} characters.`,
    },
    other: { step: "signIn", label: "I already have an account" },
  },
};

export default function PasswordForm({ accounts, step, email, onStep }) {
  const { schema, action, password, other } = STEPS[step];
  const form = useSchemaForm(schema, { email, password: "" });
  const submit = form.submit(accounts[step]);
  const goTo = (next) => onStep(next, form.getValues("email"));
  useAndroidBack(step === "signUp" ? () => goTo("signIn") : null);

  return (
    <>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        secret
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...password}
      />
      <SubmitButton form={form} label={action} onPress={submit} />
      <View>
        <Button
          compact
          variant="plain"
          label="Email me a code instead"
          onPress={() => goTo("email")}
        />
        <Button
          compact
          variant="plain"
          label={other.label}
          onPress={() => goTo(other.step)}
        />
      </View>
    </>
  );
}
