import { useState } from "react";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import Sheet from "../../components/Sheet";
import useAction from "../../hooks/useAction";
import useConfirmedAction from "../../hooks/useConfirmedAction";
import useServices from "../../hooks/useServices";
import RoleChoice from "./RoleChoice";

function RemoveMember({ member }) {
  const { cloud } = useServices();
  const removal = useConfirmedAction(
    {
      title: `Remove ${member.name}?`,
      message:
        "The camera and its placements will go from their phones. Files that they saved stay with them.",
      confirmLabel: "Remove",
    },
    () => cloud.removeMember(member.cameraId, member.userId),
  );

  return (
    <>
      <Notice tone="danger" message={removal.error?.message} />
      <Button
        variant="danger"
        label="Remove member"
        busy={removal.busy}
        onPress={removal.run}
      />
    </>
  );
}

export default function MemberSheet({ member, onClose }) {
  const { cloud } = useServices();
  const [role, setRole] = useState(member.role);
  const change = useAction(async () => {
    await cloud.changeRole(member.cameraId, member.userId, role);
    onClose();
  });

  return (
    <Sheet visible title={member.name} onClose={onClose}>
      <RoleChoice value={role} onChange={setRole} />
      <Notice tone="danger" message={change.error?.message} />
      <Button
        label="Change role"
        disabled={role === member.role}
        busy={change.busy}
        onPress={change.run}
      />
      <RemoveMember member={member} />
    </Sheet>
  );
}
