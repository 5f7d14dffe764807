import { LIMITS, passwordForm } from "@gloaming/modules/rules";
import { useState } from "react";
import Button from "../../components/Button";
import EmailProof from "../../components/EmailProof";
import FormField from "../../components/FormField";
import FormSheet from "../../components/FormSheet";
import Sheet from "../../components/Sheet";
import useSchemaForm from "../../hooks/useSchemaForm";
import useServices from "../../hooks/useServices";
import useToast from "../../hooks/useToast";

/** Changing a password takes the current one or, if it is forgotten, an emailed code. */
export default function PasswordSheet({ user, onClose }) {
  const { cloud } = useServices();
  const toast = useToast();
  const [proof, setProof] = useState(user.hasPassword ? "password" : "none");
  const form = useSchemaForm(passwordForm, {
    currentPassword: "",
    password: "",
  });

  const save = form.submit(async (passwords) => {
    await cloud.setPassword(passwords);
    onClose();
    toast("Your new password is saved.");
  });

  if (proof === "code") {
    return (
      <Sheet
        visible
        title="Forgotten password"
        onClose={() => setProof("password")}
      >
        <EmailProof
          reason={`We can send a code to ${user.email} to use in its place.`}
          onProven={() => setProof("none")}
        />
      </Sheet>
    );
  }
  return (
    <FormSheet
      title="Your password"
      form={form}
      submitLabel="Save password"
      onSubmit={save}
      onClose={onClose}
    >
      {proof === "password" && (
        <FormField
          secret
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Not needed if you signed in with a code in the last hour."
          autoComplete="current-password"
        />
      )}
      <FormField
        secret
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${LIMITS.passwordMin} characters. Your other devices will need to sign in again.`}
        autoComplete="new-password"
        onSubmitEditing={save}
      />
      {proof === "password" && (
        <Button
          compact
          variant="plain"
          label="I forgot my password"
          onPress={() => setProof("code")}
        />
      )}
    </FormSheet>
  );
}
