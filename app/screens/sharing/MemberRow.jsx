import { useState } from "react";
import Row from "../../components/Row";
import { capitalise } from "../../utils/format";
import MemberSheet from "./MemberSheet";

export default function MemberRow({ member }) {
  const [isOpen, setIsOpen] = useState(false);
  const role = capitalise(member.role);

  return (
    <>
      <Row
        icon="person-circle-outline"
        label={member.name}
        detail={member.displayName ? `${role} · ${member.email}` : role}
        onPress={member.role === "owner" ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <MemberSheet member={member} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
