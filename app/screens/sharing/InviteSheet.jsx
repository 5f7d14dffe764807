import { inviteForm } from "@gloaming/modules/rules";
import { useController } from "react-hook-form";
import FormSheet from "../../components/FormSheet";
import OfflineNotice from "../../components/OfflineNotice";
import useSchemaForm from "../../hooks/useSchemaForm";
import useServices from "../../hooks/useServices";
import { succeed } from "../../utils/haptics";
import EmailField from "../auth/EmailField";
import RoleChoice from "./RoleChoice";

export default function InviteSheet({ cameraId, onClose }) {
  const { cloud } = useServices();
  const form = useSchemaForm(inviteForm, { email: "", role: "viewer" });
  const { field: role } = useController({
    control: form.control,
    name: "role",
  });

  const send = form.submit(async (invite) => {
    await cloud.invite(cameraId, invite);
    succeed();
    onClose();
  });

  return (
    <FormSheet
      title="Invite someone"
      form={form}
      submitLabel="Send invite"
      onSubmit={send}
      onClose={onClose}
    >
      <OfflineNotice consequence="Inviting needs the internet." />
      <EmailField
        autoFocus
        control={form.control}
        autoComplete="off"
        hint="We email them a link. They don't need an account yet."
      />
      <RoleChoice value={role.value} onChange={role.onChange} />
    </FormSheet>
  );
}
