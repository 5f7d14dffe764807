import { format } from "date-fns/format";
import ActionRow from "../../components/ActionRow";
import useConfirmedAction from "../../hooks/useConfirmedAction";
import useServices from "../../hooks/useServices";
import { capitalise } from "../../utils/format";

export default function PendingInvite({ invite }) {
  const { cloud } = useServices();
  const revocation = useConfirmedAction(
    {
      title: "Revoke this invite?",
      message: `${invite.email} will no longer be able to accept it.`,
      confirmLabel: "Revoke",
    },
    () => cloud.revokeInvite(invite.id),
  );

  return (
    <ActionRow
      icon="mail-outline"
      label={invite.email}
      detail={`${capitalise(invite.role)} · Expires ${format(invite.expiresAt, "d MMM")}`}
      actionLabel="Revoke"
      action={revocation}
    />
  );
}
