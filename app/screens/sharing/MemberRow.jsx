import { useState } from "react";
import Row from "../../components/Row";
import { capitalise } from "../../utils/format";
import MemberSheet from "./MemberSheet";

export default function MemberRow({ member }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        icon="person-circle-outline"
        label={member.name}
        detail={member.displayName && member.email}
        value={capitalise(member.role)}
        onPress={member.role === "owner" ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <MemberSheet member={member} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
