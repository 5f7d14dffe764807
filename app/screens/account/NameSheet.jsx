import { profileForm } from "@gloaming/modules/rules";
import FormField from "../../components/FormField";
import FormSheet from "../../components/FormSheet";
import useSchemaForm from "../../hooks/useSchemaForm";
import useServices from "../../hooks/useServices";

export default function NameSheet({ user, onClose }) {
  const { cloud } = useServices();
  const form = useSchemaForm(profileForm, {
    displayName: user.displayName ?? "",
  });

  const save = form.submit(async (profile) => {
    await cloud.updateUser(profile);
    onClose();
  });

  return (
    <FormSheet
      title="Your name"
      form={form}
      submitLabel="Save name"
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        autoFocus
        control={form.control}
        name="displayName"
        label="Display name"
        hint="People you share cameras with see this name."
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
